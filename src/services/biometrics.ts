/** 'generic' is for Android, which does not say which sensor a prompt will use. */
export type BiometryType = 'faceId' | 'touchId' | 'generic';

export type UnlockMethod = 'biometrics' | 'passcode';

/**
 * 'unavailable' means that another attempt with the same method cannot succeed now:
 * it is denied, locked out or not enrolled, or its credential is missing or invalid.
 */
export type PromptResult = 'succeeded' | 'failed' | 'cancelled' | 'unavailable';

export interface PromptText {
  title: string;
  cancel: string;
}

/** The system's authentication prompts. A prompt's failure is a result, never a rejection. */
export interface Biometrics {
  /** Null when biometrics are absent, not enrolled, denied or locked out. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Replaces the credentials that `authenticate` reads. Only Android prompts for this. */
  createCredentials(text: PromptText): Promise<PromptResult>;
  authenticate(method: UnlockMethod, text: PromptText): Promise<PromptResult>;
  deleteCredentials(): Promise<void>;
}
