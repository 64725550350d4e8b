import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasFilters } from '../../../api/transactions';
import type { TransactionFilters } from '../../../app/navigation/types';
import {
  AppText,
  EmptyView,
  IconCircle,
  TextButton,
} from '../../../components';
import { palette, spacing } from '../../../theme';

interface Props {
  filters: TransactionFilters;
  onClearFilters: () => void;
}

export function NoTransactionsView({ filters, onClearFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasFilters(filters) ? (
    // Shorter than EmptyView, so that it fits above the keyboard.
    <View style={styles.noResults}>
      <IconCircle icon="search" color={palette.gray} size={56} />
      <AppText role="heading" variant="section" align="center">
        {t('transactions.noResults.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('transactions.noResults.message')}
      </AppText>
      <TextButton
        label={t('transactions.noResults.action')}
        onPress={onClearFilters}
      />
    </View>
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

const styles = StyleSheet.create({
  noResults: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
});
