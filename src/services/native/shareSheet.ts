import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';
import { createCachePath } from './fileCache';

/** The blob stays in native memory, which also encodes it, so its bytes are unchanged. */
function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(new Error('FileReader could not read blob.'));
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.readAsDataURL(blob);
  });
}

export const nativeShareSheet: ShareSheet = {
  async shareFile({ baseName, extension, mimeType, content }) {
    const path = await createCachePath(`${baseName}.${extension}`);
    await writeFile(path, await readBase64(content), 'base64');
    // The file stays afterwards: on Android the receiving app reads it after this resolves.
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
