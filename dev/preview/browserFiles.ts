import type { DocumentPicker } from '../../src/services/documentPicker';
import type { ShareSheet } from '../../src/services/shareSheet';

const OBJECT_URL_LIFETIME_MS = 60_000;

export const fileInputDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteCount: file.size,
                appendToForm: (form, fieldName) => form.append(fieldName, file),
              }
            : null,
        );
      };
      input.click();
    }),
};

export const downloadShareSheet: ShareSheet = {
  async shareFile({ baseName, extension, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = `${baseName}.${extension}`;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
