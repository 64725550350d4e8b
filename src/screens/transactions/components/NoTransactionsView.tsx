import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasFilters } from '../../../api/transactions';
import type { TransactionFilters } from '../../../app/navigation/types';
import { EmptyView } from '../../../components';

interface Props {
  filters: TransactionFilters;
  onClearFilters: () => void;
}

export function NoTransactionsView({ filters, onClearFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasFilters(filters) ? (
    <EmptyView
      icon="search"
      tone="neutral"
      title={t('transactions.noResults.title')}
      message={t('transactions.noResults.message')}
      action={{
        label: t('transactions.noResults.action'),
        variant: 'secondary',
        onPress: onClearFilters,
      }}
    />
  ) : (
    <EmptyView
      icon="receipt"
      title={t('transactions.empty.title')}
      message={t('transactions.empty.message')}
      action={{
        label: t('transactions.empty.action'),
        onPress: () => navigation.navigate('Accounts'),
      }}
    />
  );
}
