import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';

/** Replaces content that is not cached while the app is offline. */
export function OfflineView() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="cloud-offline"
      tone="neutral"
      title={t('common.offline.title')}
      message={t('common.offline.noData')}
    />
  );
}
