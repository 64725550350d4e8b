import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';

import type { AuthBrowser, AuthSessionResult } from '../authBrowser';

/** Must match the server's LINK_REDIRECT_URI, Info.plist and AndroidManifest.xml. */
const REDIRECT_URL_PATTERN = /^cashvane:\/\/bank-link\/?($|[?#])/;

/** Android reports a close whenever the app resumes, which can precede the redirect's URL. */
export const REDIRECT_TIMEOUT_MS = 1000;

export const nativeAuthBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl) {
    let resolveSession: (result: AuthSessionResult) => void;
    const session = new Promise<AuthSessionResult>(resolve => {
      resolveSession = resolve;
    });
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (REDIRECT_URL_PATTERN.test(url)) {
        resolveSession({ type: 'redirect', url });
        closeBrowser();
      }
    });

    try {
      await openBrowser(authorizationUrl, {
        dismissButtonStyle: 'cancel',
        onClose: () =>
          setTimeout(
            () => resolveSession({ type: 'cancelled' }),
            REDIRECT_TIMEOUT_MS,
          ),
      });
      return await session;
    } finally {
      subscription.remove();
    }
  },
};
