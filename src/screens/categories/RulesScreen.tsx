import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { findCategory, type Category } from '../../api/categories';
import { useRules, type Rule } from '../../api/rules';
import { useRefresh } from '../../api/useRefresh';
import type { StackScreenProps } from '../../app/navigation/types';
import {
  AppText,
  CategoryIcon,
  EmptyView,
  ListRow,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
  useBottomClearance,
  usePullToRefresh,
} from '../../components';
import { CardCell } from '../../components/lists/CardCell';
import { QueryView } from '../../components/query';
import { spacing } from '../../theme';
import { useFormat } from '../../utils';
import { RuleActions, type RuleSelection } from './components/RuleActions';

interface ListProps {
  rules: Rule[];
  categories: Category[];
}

function RuleList({ rules, categories }: ListProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const paddingBottom = useBottomClearance();
  const refreshProps = usePullToRefresh(useRefresh(['rules']));
  const [selection, setSelection] = useState<RuleSelection | null>(null);

  function renderRule({ item: rule, index }: { item: Rule; index: number }) {
    const category = findCategory(categories, rule.category_id);
    const name = getCategoryName(category);
    return (
      <CardCell isFirst={index === 0} isLast={index === rules.length - 1}>
        <ListRow
          title={rule.merchant_name}
          subtitle={
            category?.archived ? t('categories.rules.paused', { name }) : name
          }
          numberOfLines={2}
          leading={<CategoryIcon category={category} size={40} />}
          onPress={() => setSelection({ rule, step: 'menu' })}
        />
      </CardCell>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rules}
        renderItem={renderRule}
        keyExtractor={rule => rule.id}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.hint}
          >
            {t('categories.rules.explanation')}
          </AppText>
        }
      />
      {selection && (
        <RuleActions
          selection={selection}
          onChange={setSelection}
          categories={categories}
        />
      )}
    </View>
  );
}

export function RulesScreen({ navigation }: StackScreenProps<'Rules'>) {
  const { t } = useTranslation();
  const query = useRules();
  const hasRules = Boolean(query.data?.items.length);
  return (
    <Screen
      scroll={hasRules ? 'none' : 'content'}
      header={
        <ScreenHeader
          title={t('categories.rules.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={hasRules ? styles.listContainer : styles.container}>
        <QueryView
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonRows count={5} />
            </Skeleton>
          }
        >
          {({ items, categories }) =>
            hasRules ? (
              <RuleList rules={items} categories={categories} />
            ) : (
              <EmptyView
                icon="sparkles"
                title={t('categories.rules.empty.title')}
                message={t('categories.rules.empty.message')}
                action={{
                  label: t('categories.rules.empty.action'),
                  onPress: () => navigation.popTo('Tabs', { screen: 'Review' }),
                }}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  listContainer: { flex: 1, paddingHorizontal: spacing.lg },
  list: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  hint: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
});
