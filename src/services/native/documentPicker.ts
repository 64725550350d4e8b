import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../documentPicker';
import { createCachePath } from './fileCache';

const UPLOAD_NAME = 'statement';
// Android's networking module refuses a file part that has no type.
const UPLOAD_TYPE = 'application/octet-stream';

/** A picked URI can expire, and an import uploads the file several times. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: UPLOAD_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy could not copy the picked document.');
  }
  const path = await createCachePath(UPLOAD_NAME);
  await moveFile(copy.localUri, path);
  return `file://${path}`;
}

async function showPicker() {
  try {
    // No type filter: providers give OFX and QFX files arbitrary types.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const document = await showPicker();
    if (document === null) {
      return null;
    }
    const uri = await copyToCache(document.uri);
    return {
      name: document.name ?? UPLOAD_NAME,
      byteCount: document.size,
      appendToForm: (form, fieldName) =>
        form.append(fieldName, { uri, name: UPLOAD_NAME, type: UPLOAD_TYPE }),
    };
  },
};
