import { Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeShareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

/** Returns what Android's native reader returns for a response with a charset. */
class FakeFileReader {
  result = 'data:text/csv; charset=utf-8;base64,77u/YQ==';
  onload = () => {};
  readAsDataURL() {
    this.onload();
  }
}

Object.assign(globalThis, { FileReader: FakeFileReader });

function shareExport() {
  return nativeShareSheet.shareFile({
    baseName: 'export',
    extension: 'csv',
    mimeType: 'text/csv',
    content: new Blob(),
  });
}

test('shares a data URL without the charset', async () => {
  await shareExport();

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'data:text/csv;base64,77u/YQ==' }),
  );
});

test.each([
  ['ios', 'export.csv'],
  ['android', 'export'],
] as const)('passes the file name that %s needs', async (system, filename) => {
  jest.replaceProperty(Platform, 'OS', system);

  await shareExport();

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ filename }),
  );
});
