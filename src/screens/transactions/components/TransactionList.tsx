import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { findCategory } from '../../../api/categories';
import { useBankRefresh } from '../../../api/connections';
import { useTransactionList } from '../../../api/transactions';
import type { TransactionFilters } from '../../../app/navigation/types';
import {
  GroupLabel,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  useBottomClearance,
  usePullToRefresh,
} from '../../../components';
import { QueryView } from '../../../components/query';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import { groupByDay, type ListItem } from '../groupByDay';
import { NextPageFooter } from './NextPageFooter';
import { NoTransactionsView } from './NoTransactionsView';
import { TransactionRow } from './TransactionRow';

/** About 100 rows, well inside the pages that a trimmed list keeps. */
const NEAR_TOP_OFFSET = 6_000;
/** Rows that a sync adds are revealed while the list is at its top. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 1 };

const getItemKey = (item: ListItem) => item.key;
const getItemType = (item: ListItem) => item.type;

interface Props {
  filters: TransactionFilters;
  onClearFilters: () => void;
}

function ListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={72} />
      <SkeletonRows count={3} />
      <SkeletonBlock width={96} />
      <SkeletonRows count={4} />
    </Skeleton>
  );
}

export function TransactionList({ filters, onClearFilters }: Props) {
  const navigation = useNavigation();
  const { formatDayHeading } = useFormat();
  const paddingBottom = useBottomClearance();
  const refreshProps = usePullToRefresh(useBankRefresh());
  const [isNearTop, setIsNearTop] = useState(true);
  const query = useTransactionList(filters, isNearTop);
  const { data, isPlaceholderData } = query;
  const items = useMemo(() => groupByDay(data?.rows ?? []), [data]);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const openTransaction = useCallback(
    (transactionId: string) =>
      navigation.navigate('TransactionDetail', { transactionId }),
    [navigation],
  );

  function renderItem({ item }: { item: ListItem }) {
    return item.type === 'day' ? (
      <View style={styles.dayHeading}>
        <GroupLabel label={formatDayHeading(item.date)} />
      </View>
    ) : (
      <TransactionRow
        transaction={item.transaction}
        category={findCategory(data?.categories, item.transaction.category_id)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={openTransaction}
      />
    );
  }

  function renderList() {
    if (isPlaceholderData && items.length === 0) {
      return <ListSkeleton />;
    }
    return (
      <View style={[styles.list, isPlaceholderData && styles.outdated]}>
        <FlashList
          ref={listRef}
          testID="transaction-list"
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onEndReached={query.requestNextPage}
          onEndReachedThreshold={1}
          onScroll={({ nativeEvent }) =>
            setIsNearTop(nativeEvent.contentOffset.y < NEAR_TOP_OFFSET)
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          ListEmptyComponent={
            query.hasNextPage ? null : (
              <NoTransactionsView
                filters={filters}
                onClearFilters={onClearFilters}
              />
            )
          }
          ListFooterComponent={
            query.hasNextPage && !query.error ? <NextPageFooter /> : null
          }
        />
      </View>
    );
  }

  const content = (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {renderList}
    </QueryView>
  );
  return data ? (
    <View style={styles.container}>{content}</View>
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        styles.stateContent,
        { paddingBottom },
      ]}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  // The scroll indicator belongs at the screen's edge, outside the gutter.
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  stateContent: { flexGrow: 1 },
  outdated: { opacity: 0.5 },
  dayHeading: { paddingTop: spacing.md },
  skeleton: { paddingTop: spacing.md },
});
