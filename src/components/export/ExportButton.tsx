import { useTranslation } from 'react-i18next';

import type { TransactionFilters } from '../../app/navigation/types';
import { useIsOnline } from '../../state/hooks';
import { showToast } from '../overlays/toast';
import { IconButton } from '../ui/IconButton';
import { useExport } from './useExport';

/** The header action of a transaction list. */
export function ExportButton({ filters }: { filters: TransactionFilters }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: exportTransactions, isPending } = useExport();

  function handlePress() {
    if (isOnline) {
      exportTransactions(filters);
    } else {
      showToast({
        tone: 'info',
        message: translate => translate('statements.export.offline'),
      });
    }
  }

  return (
    <IconButton
      icon="share-outline"
      color="onHeader"
      label={t('statements.export.list')}
      isPending={isPending}
      onPress={handlePress}
    />
  );
}
