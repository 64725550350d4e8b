import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlockMethod } from '../../services/biometrics';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { promptFinished, promptStarted } from '../../state/lockSlice';

/** Shows each scheduled prompt once the app is active, and returns the function that shows one on a tap. */
export function useUnlockPrompt() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const store = useAppStore();
  const duePrompt = useAppSelector(({ lock }) =>
    lock.isAppActive ? lock.challenge?.scheduledPrompt : null,
  );

  async function showPrompt(method: UnlockMethod): Promise<void> {
    if (store.getState().lock.challenge?.runningPrompt) {
      return;
    }
    store.dispatch(promptStarted(method));
    const result = await biometrics.authenticate(method, {
      title: t('lock.prompt.unlock'),
      cancel: t('common.actions.cancel'),
    });
    store.dispatch(promptFinished(result));
  }

  const showDuePrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    if (duePrompt) {
      void showDuePrompt(duePrompt);
    }
  }, [duePrompt]);

  return showPrompt;
}
