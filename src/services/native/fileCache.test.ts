import { exists, unlink } from '@dr.pogodin/react-native-fs';

import { createCachePath, nativeFileCache } from './fileCache';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.mocked(unlink).mockClear());

test('deletes the directory that holds every created path', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  const path = await createCachePath('export.csv');

  await nativeFileCache.deleteFiles();

  expect(path).toMatch(/^\/caches\/owner-files\/.+\/export\.csv$/);
  expect(unlink).toHaveBeenCalledWith('/caches/owner-files');
});

test('deletes nothing before the first file', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await nativeFileCache.deleteFiles();

  expect(unlink).not.toHaveBeenCalled();
});
