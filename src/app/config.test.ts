import { createAppConfig } from './config';

test('a debug build defaults to the local server', () => {
  expect(createAppConfig(undefined, { isRelease: false })).toEqual({
    apiUrl: 'http://localhost:8000',
  });
});

test('removes a trailing slash', () => {
  expect(
    createAppConfig('https://example.com/api/', { isRelease: true }),
  ).toEqual({ apiUrl: 'https://example.com/api' });
});

test.each([undefined, 'http://example.com', 'example.com', 'https://'])(
  'a release build rejects %s',
  apiUrl => {
    expect(() => createAppConfig(apiUrl, { isRelease: true })).toThrow(
      'API_URL must match',
    );
  },
);
