import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PICKED_DOCUMENT = { uri: 'content://1', name: '三月.csv', size: 7 };

test('uploads a local copy of the picked document', async () => {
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
  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: 'file:///copy' }),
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
