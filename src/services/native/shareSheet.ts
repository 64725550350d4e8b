import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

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
    await Share.open({
      // On Android the library misparses a data URL whose type has a charset, as the blob's does.
      url: `data:${mimeType};base64,${await readBase64(content)}`,
      type: mimeType,
      // On Android the library appends the extension of `type`.
      filename:
        Platform.OS === 'android' ? baseName : `${baseName}.${extension}`,
      // The library's file provider exposes the internal cache directory, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
