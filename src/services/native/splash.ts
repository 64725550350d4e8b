import BootSplash from 'react-native-bootsplash';

import type { Splash } from '../splash';

export const nativeSplash: Splash = {
  hide: () => BootSplash.hide({ fade: true }),
};
