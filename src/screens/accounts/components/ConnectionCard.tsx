import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isSyncRunning, type Connection } from '../../../api/accounts';
import {
  useRefreshConnection,
  useRemoveConnection,
} from '../../../api/connections';
import {
  Badge,
  Banner,
  ListRow,
  RowGroup,
  showErrorToast,
} from '../../../components';
import { useLinkFlow } from '../../../components/banking/useLinkFlow';
import { useIsOnline } from '../../../state/hooks';
import { spacing, useTheme } from '../../../theme';
import { useFormat } from '../../../utils';
import { AccountRow } from './AccountRow';
import type { SheetAction } from '../../../components/query';
import { RemovalDialog } from './RemovalDialog';
import { SourceHeader } from './SourceHeader';

const STATUS_TONES = {
  linking: 'neutral',
  syncing: 'neutral',
  active: 'positive',
  needs_reauth: 'warning',
  error: 'negative',
  removed: 'neutral',
} as const;

function FirstSyncProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      title={t('accounts.firstSync.title')}
      subtitle={t('accounts.firstSync.message')}
      leading={
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      }
    />
  );
}

export function ConnectionCard({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const isOnline = useIsOnline();
  const linkFlow = useLinkFlow();
  const refresh = useRefreshConnection();
  const removal = useRemoveConnection();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id, accounts, status, institution_name: name } = connection;
  const isSyncing = isSyncRunning(connection);
  const importedCount = accounts.reduce(
    (sum, account) => sum + (account.imported_row_count ?? 0),
    0,
  );
  const startSync = () => refresh.mutate(id, { onError: showErrorToast });

  const refreshAction: SheetAction = {
    label: t('accounts.actions.refresh'),
    description: isSyncing
      ? t('accounts.hints.syncing')
      : t('accounts.hints.refresh'),
    icon: 'refresh',
    onPress: startSync,
    isDisabled: isSyncing,
  };
  const reconnectAction: SheetAction = {
    label: t('accounts.actions.reconnect'),
    description: t('accounts.hints.reconnect'),
    icon: 'log-in',
    onPress: () => linkFlow.reconnect(connection),
    isDisabled: !linkFlow.canStart,
  };
  const removeAction: SheetAction = {
    label: t('accounts.actions.remove'),
    description: t('accounts.hints.removeConnection'),
    icon: 'trash',
    onPress: () => setIsConfirmingRemoval(true),
    isDestructive: true,
  };
  const actions =
    status === 'needs_reauth'
      ? [reconnectAction, removeAction]
      : [refreshAction, reconnectAction, removeAction];

  return (
    <>
      <RowGroup>
        <SourceHeader
          title={name}
          subtitle={
            connection.last_synced_at
              ? t('accounts.syncedAt', {
                  time: formatRelativeTime(connection.last_synced_at),
                })
              : t('accounts.neverSynced')
          }
          badge={
            <Badge
              label={t(`accounts.status.${status}`)}
              tone={STATUS_TONES[status]}
            />
          }
          menuTitle={name}
          actions={actions}
          isPending={linkFlow.isPending || refresh.isPending}
        />
        {status === 'error' && (
          <View style={styles.notice}>
            <Banner
              tone="negative"
              message={t('accounts.syncFailed')}
              action={{
                label: t('common.actions.retry'),
                onPress: startSync,
                isDisabled: !isOnline || refresh.isPending,
              }}
            />
          </View>
        )}
        {accounts.length === 0 && isSyncing && <FirstSyncProgress />}
        {accounts.length === 0 && status === 'active' && (
          <View style={styles.notice}>
            <Banner
              tone="neutral"
              message={t('accounts.noSupportedAccounts')}
            />
          </View>
        )}
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
      </RowGroup>
      <RemovalDialog
        sourceType="connection"
        name={name}
        deletedCount={connection.transaction_count - importedCount}
        keptCount={importedCount}
        removeSource={() => removal.mutateAsync(id)}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md },
  spinner: { width: 36 },
});
