import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveAccount, type Account } from '../../../api/accounts';
import { RowGroup } from '../../../components';
import { useFormat } from '../../../utils';
import { AccountRow } from './AccountRow';
import type { SheetAction } from '../../../components/query';
import { RemovalDialog } from './RemovalDialog';
import { SourceHeader } from './SourceHeader';

export function ImportedAccountCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const removal = useRemoveAccount();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const actions: SheetAction[] = [
    {
      label: t('accounts.actions.importNewer'),
      description: t('accounts.hints.importNewer'),
      icon: 'document-text',
      onPress: () =>
        navigation.navigate('StatementImport', { accountId: account.id }),
    },
    {
      label: t('accounts.actions.remove'),
      description: t('accounts.hints.removeImported'),
      icon: 'trash',
      onPress: () => setIsConfirmingRemoval(true),
      isDestructive: true,
    },
  ];

  return (
    <>
      <RowGroup>
        <SourceHeader
          title={t('accounts.imported.title')}
          subtitle={
            account.data_end_date
              ? t('accounts.imported.dataEnd', {
                  date: formatShortDate(account.data_end_date),
                })
              : t('accounts.imported.noData')
          }
          menuTitle={account.name}
          actions={actions}
        />
        <AccountRow account={account} />
      </RowGroup>
      <RemovalDialog
        sourceType="imported"
        name={account.name}
        transactionCount={account.transaction_count}
        removeSource={() => removal.mutateAsync(account.id)}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
