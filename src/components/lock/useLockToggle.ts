import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../app/runtime/RuntimeContext';
import type {
  Biometrics,
  PromptResult,
  PromptText,
} from '../../services/biometrics';
import { useServices } from '../../services/ServicesContext';
import { lockToggled } from '../../state/lockSlice';

async function verifyOwner(
  biometrics: Biometrics,
  text: PromptText,
): Promise<PromptResult> {
  const result = await biometrics.authenticate('biometrics', text);
  return result === 'unavailable'
    ? biometrics.authenticate('passcode', text)
    : result;
}

/** Reads the new credentials once, so that the lock is never on without a way to unlock. */
async function enrollOwner(
  biometrics: Biometrics,
  text: PromptText,
): Promise<PromptResult> {
  const result = await biometrics.createCredentials(text);
  return result === 'succeeded' ? verifyOwner(biometrics, text) : result;
}

/** Turns the lock on or off after a successful prompt. Works offline. */
export function useLockToggle() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { persistor, store } = useRuntime();
  const [isPending, setIsPending] = useState(false);

  async function toggleLock(isEnabled: boolean): Promise<PromptResult> {
    setIsPending(true);
    const cancel = t('common.actions.cancel');
    const result = isEnabled
      ? await enrollOwner(biometrics, {
          title: t('lock.prompt.enable'),
          cancel,
        })
      : await verifyOwner(biometrics, {
          title: t('lock.prompt.disable'),
          cancel,
        });
    if (result === 'succeeded') {
      store.dispatch(lockToggled(isEnabled));
      await persistor.flush();
    }
    setIsPending(false);
    return result;
  }

  return { isPending, toggleLock };
}
