import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import type { Services } from '../../src/services/types';
import { createFakeServices } from '../services/createFakeServices';
import { createFakeBiometrics } from '../services/fakeBiometrics';
import { downloadShareSheet, fileInputDocumentPicker } from './browserFiles';
import { iframeAuthBrowser } from './iframeAuthBrowser';
import { localTokenStorage } from './localTokenStorage';
import { previewPhone } from './previewPhone';
import { installSignInCodeNotice } from './signInCodeNotice';

const services: Services = {
  ...createFakeServices(),
  authBrowser: iframeAuthBrowser,
  biometrics: createFakeBiometrics(previewPhone),
  documentPicker: fileInputDocumentPicker,
  shareSheet: downloadShareSheet,
  tokenStorage: localTokenStorage,
};

// The sheet library calls a method that react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

async function startPreview(): Promise<void> {
  const iconFont = new FontFace('Ionicons', `url(${iconFontUrl})`);
  document.fonts.add(iconFont);
  await Promise.all([
    iconFont.load(),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  // Skia's modules read CanvasKit when imported, so App loads after it.
  const { App } = await import('../../src/app/App');
  createRoot(document.getElementById('root')!).render(
    <App services={services} config={{ apiUrl: `${location.origin}/api` }} />,
  );
}

// Tests and screenshots use a build, and read the mailbox themselves.
if (import.meta.env.DEV) {
  installSignInCodeNotice();
}
void startPreview();
