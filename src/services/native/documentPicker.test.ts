import { moveFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ moveFile: jest.fn() }));
jest.mock('./fileCache', () => ({
  createCachePath: async (fileName: string) => `/cache/${fileName}`,
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PICKED_DOCUMENT = { uri: 'content://1', name: '三月.csv', size: 7 };

test('uploads the picked document from the file cache', async () => {
  (pick as jest.Mock).mockResolvedValue([PICKED_DOCUMENT]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: 'content://1', localUri: 'file:///copy' },
    ]);
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  const document = await nativeDocumentPicker.pickDocument();
  document?.appendToForm(form, 'file');

  expect(document).toMatchObject({ name: '三月.csv', byteCount: 7 });
  expect(moveFile).toHaveBeenCalledWith('file:///copy', '/cache/statement');
  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///cache/statement' }),
  );
});

test('resolves with null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});

test('rejects when the document cannot be copied', async () => {
  (pick as jest.Mock).mockResolvedValue([PICKED_DOCUMENT]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: 'content://1', copyError: 'No space' },
    ]);

  await expect(nativeDocumentPicker.pickDocument()).rejects.toThrow(/copy/);
});
