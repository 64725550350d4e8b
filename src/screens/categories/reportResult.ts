import { showErrorToast, showToast } from '../../components';
import type { DeferredText } from '../../i18n';

/** Shows the outcome of `request` in a toast. */
export async function reportResult(
  request: Promise<unknown>,
  successMessage: DeferredText,
): Promise<void> {
  try {
    await request;
    showToast({ message: successMessage });
  } catch (error) {
    showErrorToast(error);
  }
}
