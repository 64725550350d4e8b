import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useRemoveAccount,
  type Account,
  type Connection,
} from '../../../api/accounts';
import { Banner, RowGroup } from '../../../components';
import { useIsOnline } from '../../../state/hooks';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { isLikelyTarget, listMergeTargets } from '../mergeTargets';
import { AccountRow } from './AccountRow';
import { MergeSheet } from './MergeSheet';
import type { SheetAction } from '../../../components/query';
import { RemovalDialog } from './RemovalDialog';
import { SourceHeader } from './SourceHeader';

interface Props {
  account: Account;
  connections: Connection[];
  /** The connection that the owner has just linked, if any. */
  linkedConnectionId: string | null;
}

export function ImportedAccountCard({
  account,
  connections,
  linkedConnectionId,
}: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removal = useRemoveAccount();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);
  const targets = listMergeTargets(account, connections);
  const hasLikelyTarget = targets.some(target =>
    isLikelyTarget(account, target, linkedConnectionId),
  );

  const mergeAction: SheetAction = {
    label: t('accounts.actions.merge'),
    description: t('accounts.hints.merge'),
    icon: 'link',
    onPress: () => setIsChoosingTarget(true),
  };
  const actions: SheetAction[] = [
    {
      label: t('accounts.actions.importNewer'),
      description: t('accounts.hints.importNewer'),
      icon: 'document-text',
      onPress: () =>
        navigation.navigate('StatementImport', { accountId: account.id }),
    },
    ...(targets.length > 0 ? [mergeAction] : []),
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
        {hasLikelyTarget && (
          <View style={styles.notice}>
            <Banner
              message={t('accounts.merge.prompt')}
              action={{
                label: t('accounts.merge.confirm'),
                onPress: mergeAction.onPress,
                isDisabled: !isOnline,
              }}
            />
          </View>
        )}
      </RowGroup>
      <MergeSheet
        source={account}
        targets={targets}
        isOpen={isChoosingTarget}
        onClose={() => setIsChoosingTarget(false)}
      />
      <RemovalDialog
        sourceType="imported"
        name={account.name}
        deletedCount={account.transaction_count}
        removeSource={() => removal.mutateAsync(account.id)}
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: spacing.md } });
