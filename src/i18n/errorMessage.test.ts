import openApi from '../../server/openapi.json';
import { getErrorMessage } from './errorMessage';
import { i18n } from './instance';
import errors from './locales/en/errors.json';

const t = i18n.getFixedT('en');

it('translates the code of an error', () => {
  expect(getErrorMessage({ code: 'code_expired' }, t)).toBe(
    errors.codes.code_expired,
  );
});

it.each([new Error('SELECT failed'), { code: 'constructor' }, undefined])(
  'gives the generic message for %p',
  error => {
    expect(getErrorMessage(error, t)).toBe(errors.unknown);
  },
);

it('has a message for exactly the codes of the server and the client', () => {
  const codes = [
    ...openApi.components.schemas.ErrorCode.enum,
    'network',
    'timeout',
  ];
  expect(Object.keys(errors.codes).sort()).toEqual(codes.sort());
});
