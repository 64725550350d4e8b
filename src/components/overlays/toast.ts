import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage, i18n, type DeferredText } from '../../i18n';

export interface ToastOptions {
  message: DeferredText;
  tone?: 'success' | 'error' | 'info';
  action?: { label: DeferredText; onPress: () => void };
}

const DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 6000;

let isPaused = false;
let deferredToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  if (isPaused) {
    deferredToast = options;
    return;
  }
  const needsAttention = options.action || options.tone === 'error';
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: needsAttention ? EXTENDED_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message(i18n.t));
}

/** Hides the current toast and defers later ones. As on screen, each replaces the one before. */
export function pauseToasts(): void {
  isPaused = true;
  Toast.hide();
}

export function resumeToasts({
  showsDeferredToast,
}: {
  showsDeferredToast: boolean;
}): void {
  isPaused = false;
  if (deferredToast && showsDeferredToast) {
    showToast(deferredToast);
  }
  deferredToast = null;
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: t => getErrorMessage(error, t) });
}

/** Shows the outcome of `request` when it settles, and returns whether it succeeded. */
export async function showResultToast(
  request: Promise<unknown>,
  successMessage: DeferredText,
): Promise<boolean> {
  try {
    await request;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast({ message: successMessage });
  return true;
}
