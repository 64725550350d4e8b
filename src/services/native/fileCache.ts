import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { FileCache } from '../fileCache';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/owner-files`;

/** Returns an unused path that ends in `fileName` and that `deleteFiles` covers. */
export async function createCachePath(fileName: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

export const nativeFileCache: FileCache = {
  async deleteFiles() {
    // `unlink` rejects a path that does not exist.
    if (await exists(CACHE_DIRECTORY)) {
      await unlink(CACHE_DIRECTORY);
    }
  },
};
