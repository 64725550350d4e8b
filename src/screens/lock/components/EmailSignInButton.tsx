import { useTranslation } from 'react-i18next';

import { useSessionActions } from '../../../app/runtime/RuntimeContext';
import { ActionButton, AppText } from '../../../components';
import { useIsOnline } from '../../../state/hooks';

/** Ends the session but keeps unsent edits. Offline, that would leave no way back in. */
export function EmailSignInButton({
  isPrimary = false,
}: {
  isPrimary?: boolean;
}) {
  const { t } = useTranslation();
  const { endSession } = useSessionActions();
  const isOnline = useIsOnline();
  return (
    <>
      <ActionButton
        variant={isPrimary ? 'onHeader' : 'onHeaderSecondary'}
        label={t('lock.signInByEmail')}
        isDisabled={!isOnline}
        onPress={endSession}
      />
      {!isOnline && (
        <AppText variant="secondary" color="onHeaderSecondary" align="center">
          {t('lock.signInOffline')}
        </AppText>
      )}
    </>
  );
}
