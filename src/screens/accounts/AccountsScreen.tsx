import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts, type AccountList } from '../../api/accounts';
import { useBankRefresh } from '../../api/connections';
import {
  IconButton,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { MergeNotices } from '../../components/banking/MergeNotices';
import { ReconnectBanners } from '../../components/banking/ReconnectBanners';
import { QueryView } from '../../components/query';
import { AddAccountButtons } from './components/AddAccountButtons';
import { AddAccountSheet } from './components/AddAccountSheet';
import { ConnectionCard } from './components/ConnectionCard';
import { FirstSyncBanner } from './components/FirstSyncBanner';
import { ImportedAccountCard } from './components/ImportedAccountCard';
import { InstitutionSheet } from './components/InstitutionSheet';
import { NoAccountsView } from './components/NoAccountsView';
import { useConnectFlow } from './useConnectFlow';

const SKELETON = (
  <Skeleton>
    <SkeletonRows count={3} />
    <SkeletonRows count={2} />
  </Skeleton>
);

function isEmpty({ connections, imported_accounts }: AccountList): boolean {
  return connections.length === 0 && imported_accounts.length === 0;
}

export function AccountsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountsQuery = useAccounts();
  const refreshBanks = useBankRefresh();
  const connectFlow = useConnectFlow();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const addActions = {
    connectFlow,
    onImport: () => navigation.navigate('StatementImport'),
  };

  function renderAccounts(accountList: AccountList) {
    if (isEmpty(accountList)) {
      return <NoAccountsView {...addActions} />;
    }
    const { connections, imported_accounts: importedAccounts } = accountList;
    return (
      <>
        <ReconnectBanners />
        <MergeNotices />
        <FirstSyncBanner
          connection={connections.find(
            ({ id }) => id === connectFlow.linkedConnectionId,
          )}
          onOpenRunway={() => navigation.navigate('Runway')}
        />
        {connections.map(connection => (
          <ConnectionCard key={connection.id} connection={connection} />
        ))}
        {importedAccounts.map(account => (
          <ImportedAccountCard
            key={account.id}
            account={account}
            connections={connections}
            linkedConnectionId={connectFlow.linkedConnectionId}
          />
        ))}
        <AddAccountButtons {...addActions} />
      </>
    );
  }

  const addButton = accountsQuery.data && !isEmpty(accountsQuery.data) && (
    <IconButton
      icon="add"
      color="onHeader"
      label={t('accounts.actions.add')}
      isPending={connectFlow.isPending}
      onPress={() => setIsAddSheetOpen(true)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('accounts.title')}
          onBack={navigation.goBack}
          action={addButton}
        />
      }
      onRefresh={refreshBanks}
    >
      <QueryView query={accountsQuery} skeleton={SKELETON}>
        {renderAccounts}
      </QueryView>
      <AddAccountSheet
        {...addActions}
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
      />
      <InstitutionSheet {...connectFlow.institutionSheetProps} />
    </Screen>
  );
}
