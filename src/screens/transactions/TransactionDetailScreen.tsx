import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { findCategory } from '../../api/categories';
import { useTransaction } from '../../api/transactions';
import { useRefresh } from '../../api/useRefresh';
import type { StackScreenProps } from '../../app/navigation/types';
import {
  EmptyView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { QueryView } from '../../components/query';
import { NoteField } from './components/NoteField';
import { TransactionControls } from './components/TransactionControls';
import { TransactionSummary } from './components/TransactionSummary';

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock isRound width={56} height={56} style={styles.centered} />
      <SkeletonBlock width={200} height={40} style={styles.centered} />
      <SkeletonRows count={3} />
      <SkeletonRows count={3} />
    </Skeleton>
  );
}

export function TransactionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const query = useTransaction(route.params.transactionId);
  const refreshDetail = useRefresh(['transactions', 'categories']);
  const header = (
    <ScreenHeader
      title={t('transactions.detail.title')}
      onBack={navigation.goBack}
    />
  );

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyView
          icon="receipt"
          tone="neutral"
          title={t('transactions.detail.removed.title')}
          message={t('transactions.detail.removed.message')}
          action={{
            label: t('transactions.detail.removed.action'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={refreshDetail}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {({ transaction, categories }) => (
          <>
            <TransactionSummary
              transaction={transaction}
              category={findCategory(categories, transaction.category_id)}
            />
            <TransactionControls
              transaction={transaction}
              categories={categories}
            />
            <NoteField
              key={transaction.id}
              transactionId={transaction.id}
              storedNote={transaction.note ?? ''}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
});
