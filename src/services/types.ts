import type { AuthBrowser } from './authBrowser';
import type { Splash } from './splash';
import type { TokenStorage } from './tokenStorage';

/** The native capabilities that an entry point passes to `App`. */
export interface Services {
  authBrowser: AuthBrowser;
  splash: Splash;
  tokenStorage: TokenStorage;
}
