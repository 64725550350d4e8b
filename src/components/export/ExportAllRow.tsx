import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../state/hooks';
import { palette } from '../../theme';
import { ListRow } from '../lists/ListRow';
import { IconCircle } from '../ui/IconCircle';
import { useExport } from './useExport';

export function ExportAllRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: exportTransactions, isPending } = useExport();
  return (
    <ListRow
      title={t('statements.export.all')}
      subtitle={
        isOnline
          ? t('statements.export.allHint')
          : t('common.offline.actionUnavailable')
      }
      leading={<IconCircle icon="share-outline" color={palette.cyan} />}
      isDisabled={!isOnline}
      isPending={isPending}
      onPress={() => exportTransactions({})}
    />
  );
}
