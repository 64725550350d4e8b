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

export function showToast(options: ToastOptions): void {
  const needsAttention = options.action || options.tone === 'error';
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: needsAttention ? EXTENDED_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message(i18n.t));
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: t => getErrorMessage(error, t) });
}
