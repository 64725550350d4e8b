import { useTranslation } from 'react-i18next';

import { useAccounts, type Connection } from '../../api/accounts';
import { useIsOnline } from '../../state/hooks';
import { Banner } from '../feedback/Banner';
import { useLinkFlow } from './useLinkFlow';

function ReconnectBanner({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { reconnect, canStart, isPending } = useLinkFlow();
  const values = { institution: connection.institution_name };
  return (
    <Banner
      message={
        isOnline
          ? t('accounts.reconnect.message', values)
          : t('accounts.reconnect.offlineMessage', values)
      }
      action={{
        label: t('accounts.actions.reconnect'),
        onPress: () => reconnect(connection),
        isPending,
        isDisabled: !canStart,
      }}
    />
  );
}

/** One banner for each connection whose bank requires the owner to sign in again. */
export function ReconnectBanners() {
  const { data } = useAccounts();
  return data?.connections
    .filter(({ status }) => status === 'needs_reauth')
    .map(connection => (
      <ReconnectBanner key={connection.id} connection={connection} />
    ));
}
