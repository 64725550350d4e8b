import BootSplash from 'react-native-bootsplash';

import { nativeSplash } from './splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash out', async () => {
  await nativeSplash.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
