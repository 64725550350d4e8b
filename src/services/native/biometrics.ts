import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {
  Biometrics,
  BiometryType,
  PromptResult,
  PromptText,
  UnlockMethod,
} from '../biometrics';

/**
 * A prompt is a read of a protected item. iOS fixes an item's policy when it
 * is written, so each method has its own item.
 */
const ITEMS = {
  biometrics: {
    service: 'com.cashvane.app.lock.biometrics',
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY,
  },
  passcode: {
    service: 'com.cashvane.app.lock.passcode',
    accessControl: ACCESS_CONTROL.DEVICE_PASSCODE,
  },
} as const satisfies Record<UnlockMethod, object>;

const ITEM_VALUE = 'lock';

function classifyError(error: unknown): PromptResult {
  switch (error instanceof Error && 'code' in error && error.code) {
    case ERROR_CODE.AUTH_CANCELED:
    case ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED:
    case ERROR_CODE.BIOMETRIC_TIMEOUT:
      return 'cancelled';
    case ERROR_CODE.AUTH_ERROR:
      return 'failed';
    default:
      return 'unavailable';
  }
}

async function getBiometryType(): Promise<BiometryType | null> {
  switch (await getSupportedBiometryType().catch(() => null)) {
    case null:
      return null;
    case BIOMETRY_TYPE.FACE_ID:
      return 'faceId';
    case BIOMETRY_TYPE.TOUCH_ID:
      return 'touchId';
    default:
      return 'generic';
  }
}

async function readItem(
  method: UnlockMethod,
  text: PromptText,
): Promise<PromptResult> {
  try {
    const credentials = await getGenericPassword({
      ...ITEMS[method],
      authenticationPrompt: text,
    });
    // A missing item resolves with false and shows no prompt.
    return credentials ? 'succeeded' : 'unavailable';
  } catch (error) {
    return classifyError(error);
  }
}

async function readBiometricItem(text: PromptText): Promise<PromptResult> {
  if ((await getBiometryType()) === null) {
    return 'unavailable';
  }
  const result = await readItem('biometrics', text);
  // iOS reports a lockout or a denied permission as a mismatch or a cancellation.
  if (result !== 'succeeded' && (await getBiometryType()) === null) {
    return 'unavailable';
  }
  return result;
}

async function writeItem(method: UnlockMethod, text: PromptText) {
  const result = await setGenericPassword(ITEM_VALUE, ITEM_VALUE, {
    ...ITEMS[method],
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without it, Android may choose a cipher whose reads never prompt.
    storage: STORAGE_TYPE.AES_GCM,
    authenticationPrompt: text,
  });
  const isProtected =
    result &&
    (result.storage === 'keychain' || result.storage === STORAGE_TYPE.AES_GCM);
  if (!isProtected) {
    throw new Error(`The ${method} item was not stored with access control.`);
  }
}

async function deleteCredentials(): Promise<void> {
  for (const { service } of Object.values(ITEMS)) {
    await resetGenericPassword({ service });
  }
}

export const nativeBiometrics: Biometrics = {
  getBiometryType,
  deleteCredentials,

  async createCredentials(text) {
    try {
      // Android would reuse an item's key, even an invalidated one.
      await deleteCredentials();
      // On Android, the first write's prompt authorizes both keys for 5 seconds.
      await writeItem('biometrics', text);
      await writeItem('passcode', text);
      return 'succeeded';
    } catch (error) {
      return classifyError(error);
    }
  },

  authenticate: (method, text) =>
    method === 'biometrics' ? readBiometricItem(text) : readItem(method, text),
};
