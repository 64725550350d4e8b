import { useTranslation } from 'react-i18next';

import type { Connection } from '../../../api/accounts';
import { Banner } from '../../../components';
import { useFormat } from '../../../utils';

interface Props {
  /** The connection that the owner has just linked, if any. */
  connection: Connection | undefined;
  onOpenRunway: () => void;
}

export function FirstSyncBanner({ connection, onOpenRunway }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  if (connection?.status !== 'active' || connection.transaction_count === 0) {
    return null;
  }
  const count = connection.transaction_count;
  return (
    <Banner
      tone="positive"
      message={t('accounts.firstSync.done', {
        count,
        total: formatNumber(count),
      })}
      action={{
        label: t('accounts.firstSync.openRunway'),
        onPress: onOpenRunway,
      }}
    />
  );
}
