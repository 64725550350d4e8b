import type {
  Biometrics,
  BiometryType,
  PromptResult,
  UnlockMethod,
} from '../../src/services/biometrics';

/** The part of a phone that the fake depends on. Its fields may change at any time. */
export interface FakePhone {
  biometryType: BiometryType | null;
  hasCredentials: boolean;
  showPrompt(method: UnlockMethod, title: string): Promise<PromptResult>;
}

export function createFakePhone(): FakePhone {
  return {
    biometryType: 'faceId',
    hasCredentials: false,
    showPrompt: async () => 'succeeded',
  };
}

export function createFakeBiometrics(phone: FakePhone): Biometrics {
  return {
    getBiometryType: async () => phone.biometryType,
    async createCredentials() {
      phone.hasCredentials = true;
      return 'succeeded';
    },
    async authenticate(method, { title }) {
      const isEnrolled = method === 'passcode' || phone.biometryType !== null;
      return phone.hasCredentials && isEnrolled
        ? phone.showPrompt(method, title)
        : 'unavailable';
    },
    async deleteCredentials() {
      phone.hasCredentials = false;
    },
  };
}
