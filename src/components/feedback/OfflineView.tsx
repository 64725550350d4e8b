import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';

/** Replaces content that is not cached while the app is offline. */
export function OfflineView({ onRetry }: { onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="cloud-offline"
      tone="neutral"
      title={t('common.offline.title')}
      message={t('common.offline.noData')}
      action={
        onRetry && {
          label: t('common.actions.retry'),
          variant: 'secondary',
          onPress: onRetry,
        }
      }
    />
  );
}
