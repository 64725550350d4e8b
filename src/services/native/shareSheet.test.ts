import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { nativeShareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({ writeFile: jest.fn() }));
jest.mock('./fileCache', () => ({
  createCachePath: async (fileName: string) => `/cache/${fileName}`,
}));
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

test('writes the bytes of the blob to the file cache', async () => {
  await shareExport();

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/export.csv',
    '77u/YQ==',
    'base64',
  );
});

test('shares the written file', async () => {
  await shareExport();

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/export.csv' }),
  );
});
