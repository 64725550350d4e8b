import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyView, Screen, ScreenHeader } from '../components';
import { useIsOnline } from '../state/hooks';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function restartApp() {
    // A cached reply may have caused the crash. Offline, the cache cannot be replaced.
    if (isOnline) {
      queryClient.removeQueries();
    }
    onRestart();
  }

  return (
    <Screen header={<ScreenHeader title={t('common.startup.heading')} />}>
      <EmptyView
        icon="construct"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.recovery.restart'), onPress: restartApp }}
      />
    </Screen>
  );
}
