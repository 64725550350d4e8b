import type { AuthBrowser } from './authBrowser';
import type { Biometrics } from './biometrics';
import type { CrashReporter } from './crashReporter';
import type { DocumentPicker } from './documentPicker';
import type { FileCache } from './fileCache';
import type { ShareSheet } from './shareSheet';
import type { Splash } from './splash';
import type { TokenStorage } from './tokenStorage';

/** The native capabilities that an entry point passes to `App`. */
export interface Services {
  authBrowser: AuthBrowser;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  fileCache: FileCache;
  shareSheet: ShareSheet;
  splash: Splash;
  tokenStorage: TokenStorage;
}
