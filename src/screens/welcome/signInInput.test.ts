import { extractCode, normalizeEmail } from './signInInput';

it.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['For 10 minutes, your code is 048213.', '048213'],
  ['1234567', '123456'],
])('reads the code in %p as %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

it('normalizes an address typed with a Chinese input method', () => {
  expect(normalizeEmail(' Owner＠example。com ')).toBe('owner@example.com');
});
