// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import BuildConfig from 'react-native-config';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createAppConfig } from './src/app/config';
import { nativeAuthBrowser } from './src/services/native/authBrowser';
import { nativeBiometrics } from './src/services/native/biometrics';
import { startCrashReporter } from './src/services/native/crashReporter';
import { nativeDocumentPicker } from './src/services/native/documentPicker';
import { nativeFileCache } from './src/services/native/fileCache';
import { nativeShareSheet } from './src/services/native/shareSheet';
import { nativeSplash } from './src/services/native/splash';
import { nativeTokenStorage } from './src/services/native/tokenStorage';

/** @type {import('./src/services/types').Services} */
const services = {
  authBrowser: nativeAuthBrowser,
  biometrics: nativeBiometrics,
  crashReporter: startCrashReporter(BuildConfig.BUGSNAG_API_KEY),
  documentPicker: nativeDocumentPicker,
  fileCache: nativeFileCache,
  shareSheet: nativeShareSheet,
  splash: nativeSplash,
  tokenStorage: nativeTokenStorage,
};

const config = createAppConfig(BuildConfig.API_URL, { isRelease: !__DEV__ });

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
