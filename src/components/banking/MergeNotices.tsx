import { useTranslation } from 'react-i18next';

import {
  listConnectedAccounts,
  useAccounts,
  useDismissMergeNotice,
  type Account,
} from '../../api/accounts';
import { useIsOnline } from '../../state/hooks';
import { Banner } from '../feedback/Banner';
import { showErrorToast } from '../overlays/toast';

function MergeNotice({ account }: { account: Account }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dismissal = useDismissMergeNotice();
  return (
    <Banner
      tone="positive"
      icon="link"
      message={t('accounts.merge.notice', {
        name: account.merged_account_name,
        target: account.name,
      })}
      action={{
        label: t('accounts.merge.dismiss'),
        onPress: () =>
          dismissal.mutate(account.id, { onError: showErrorToast }),
        isPending: dismissal.isPending,
        isDisabled: !isOnline,
      }}
    />
  );
}

/** One banner for each account into which a sync has merged an imported one. */
export function MergeNotices() {
  const { data } = useAccounts();
  return (
    data &&
    listConnectedAccounts(data)
      .filter(account => account.merged_account_name)
      .map(account => <MergeNotice key={account.id} account={account} />)
  );
}
