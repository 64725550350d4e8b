import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../../api/accounts';
import { AppText, FittedText, ListRow, useIsNarrow } from '../../../components';
import { AccountTypeIcon } from '../../../components/banking/AccountTypeIcon';
import { useOpenTransactions } from '../../../components/reports';
import { joinDetails, useFormat } from '../../../utils';

function Balance({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isCard = account.type === 'credit';
  const balance = Number(account.current_balance);
  return (
    <View style={styles.balance}>
      <FittedText
        isTabular
        variant="bodyStrong"
        color={account.is_closed ? 'textSecondary' : 'text'}
        align="right"
      >
        {formatMoney(account.current_balance, account.currency, {
          sign: isCard ? 'never' : 'auto',
        })}
      </FittedText>
      {isCard && balance !== 0 && (
        <AppText variant="caption" color="textSecondary" align="right">
          {balance > 0
            ? t('accounts.balance.owed')
            : t('accounts.balance.inCredit')}
        </AppText>
      )}
    </View>
  );
}

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const openTransactions = useOpenTransactions();
  const isNarrow = useIsNarrow();

  function getStatusText(): string | null {
    if (account.is_closed) {
      return t('accounts.account.closed');
    }
    if (!account.is_unavailable) {
      return null;
    }
    return account.data_end_date
      ? t('accounts.account.unavailableSince', {
          date: formatShortDate(account.data_end_date),
        })
      : t('accounts.account.unavailable');
  }

  const typeText = t(`accounts.type.${account.type}`);
  const details = joinDetails([typeText, account.mask, getStatusText()]);
  return (
    <ListRow
      title={account.name}
      subtitle={
        account.imported_row_count
          ? `${details}\n${t('accounts.account.hasStatements')}`
          : details
      }
      numberOfLines={3}
      leading={
        !isNarrow && (
          <AccountTypeIcon type={account.type} isClosed={account.is_closed} />
        )
      }
      trailing={<Balance account={account} />}
      accessibilityHint={t('accounts.hints.openTransactions')}
      onPress={() => openTransactions({ account: account.id })}
    />
  );
}

const styles = StyleSheet.create({
  balance: { maxWidth: '42%' },
});
