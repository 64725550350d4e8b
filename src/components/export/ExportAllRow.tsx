import { useTranslation } from 'react-i18next';

import { palette } from '../../theme';
import { ListRow } from '../lists/ListRow';
import { useOfflineReason } from '../query';
import { IconCircle } from '../ui/IconCircle';
import { useExport } from './useExport';

export function ExportAllRow() {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { mutate: exportTransactions, isPending } = useExport();
  return (
    <ListRow
      title={t('statements.export.all')}
      subtitle={offlineReason ?? t('statements.export.allHint')}
      leading={<IconCircle icon="share-outline" color={palette.cyan} />}
      isDisabled={offlineReason !== undefined}
      isPending={isPending}
      onPress={() => exportTransactions({})}
    />
  );
}
