import type {
  BiometryType,
  PromptResult,
  UnlockMethod,
} from '../../src/services/biometrics';
import type { FakePhone } from '../services/fakeBiometrics';

const CREDENTIALS_KEY = 'preview:lockCredentials';
const BIOMETRY_TYPES: BiometryType[] = ['faceId', 'touchId', 'generic'];

const RESULT_LABELS: Record<PromptResult, string> = {
  succeeded: 'Succeed',
  failed: 'Fail',
  cancelled: 'Cancel',
  unavailable: 'Lock out',
};

function showPrompt(method: UnlockMethod, title: string) {
  const dialog = document.createElement('dialog');
  dialog.className = 'preview-prompt';
  dialog.ariaLabel = `Fake ${method} prompt`;
  const heading = document.createElement('strong');
  heading.textContent = dialog.ariaLabel;
  dialog.append(heading, title);

  return new Promise<PromptResult>(resolve => {
    function closePrompt(result: PromptResult) {
      dialog.remove();
      resolve(result);
    }

    for (const [result, label] of Object.entries(RESULT_LABELS)) {
      const button = document.createElement('button');
      button.textContent = label;
      button.onclick = () => closePrompt(result as PromptResult);
      dialog.append(button);
    }
    dialog.oncancel = () => closePrompt('cancelled');
    document.body.append(dialog);
    dialog.showModal();
  });
}

/** A phone whose prompts ask for their result. `?biometry=touchId`, `generic` or `none` changes its sensor. */
export const previewPhone: FakePhone = {
  showPrompt,
  get biometryType() {
    const name = new URLSearchParams(location.search).get('biometry');
    return BIOMETRY_TYPES.find(type => type === (name ?? 'faceId')) ?? null;
  },
  get hasCredentials() {
    return localStorage.getItem(CREDENTIALS_KEY) === 'true';
  },
  set hasCredentials(value) {
    localStorage.setItem(CREDENTIALS_KEY, String(value));
  },
};
