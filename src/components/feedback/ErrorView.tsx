import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n';
import { EmptyView } from './EmptyView';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
