import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CATEGORY_KINDS,
  useCategories,
  useCategoryUsage,
  type Category,
} from '../../api/categories';
import { useRefresh } from '../../api/useRefresh';
import type { StackScreenProps } from '../../app/navigation/types';
import {
  ActionButton,
  CategoryIcon,
  IconButton,
  IconCircle,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { QueryView, useOfflineReason } from '../../components/query';
import { palette } from '../../theme';
import { useFormat } from '../../utils';
import {
  CategoryActions,
  type CategorySelection,
} from './components/CategoryActions';
import { CategoryNameSheet } from './components/CategoryNameSheet';

const ICON_SIZE = 40;

export function CategoriesScreen({
  navigation,
}: StackScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { formatNumber, getCategoryName } = useFormat();
  const offlineReason = useOfflineReason();
  const query = useCategories();
  const usage = useCategoryUsage().data;
  const [isAdding, setIsAdding] = useState(false);
  const [selection, setSelection] = useState<CategorySelection | null>(null);

  function getTransactionCount({ id }: Category): number | undefined {
    return usage && (usage.transaction_counts[id] ?? 0);
  }

  function describeUsage(category: Category): string | undefined {
    const count = getTransactionCount(category);
    if (count === undefined) {
      return undefined;
    }
    return count === 0
      ? t('categories.unused')
      : t('categories.usage', { count, total: formatNumber(count) });
  }

  function renderGroup(label: string, categories: Category[]) {
    return (
      categories.length > 0 && (
        <RowGroup key={label} label={label}>
          {categories.map(category => (
            <ListRow
              key={category.id}
              title={getCategoryName(category)}
              subtitle={describeUsage(category)}
              leading={<CategoryIcon category={category} size={ICON_SIZE} />}
              onPress={() => setSelection({ category, step: 'menu' })}
            />
          ))}
        </RowGroup>
      )
    );
  }

  return (
    <Screen
      onRefresh={useRefresh(['categories'])}
      header={
        <ScreenHeader
          title={t('categories.title')}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="add"
              color="onHeader"
              label={t('categories.add.title')}
              isDisabled={offlineReason !== undefined || !query.data}
              onPress={() => setIsAdding(true)}
            />
          }
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonRows count={1} />
            <SkeletonRows count={8} />
          </Skeleton>
        }
      >
        {categories => (
          <>
            <RowGroup>
              <ListRow
                title={t('categories.rules.title')}
                subtitle={t('categories.rules.summary')}
                leading={
                  <IconCircle
                    icon="sparkles"
                    color={palette.green}
                    size={ICON_SIZE}
                  />
                }
                onPress={() => navigation.navigate('Rules')}
              />
            </RowGroup>
            {CATEGORY_KINDS.map(kind =>
              renderGroup(
                t(`categories.groups.${kind}`),
                categories.filter(row => row.kind === kind && !row.archived),
              ),
            )}
            {renderGroup(
              t('categories.archived'),
              categories.filter(row => row.archived),
            )}
            <ActionButton
              variant="secondary"
              icon="add"
              label={t('categories.add.action')}
              disabledReason={offlineReason}
              onPress={() => setIsAdding(true)}
            />
            <CategoryNameSheet
              isOpen={isAdding}
              onClose={() => setIsAdding(false)}
              categories={categories}
            />
            {selection && (
              <CategoryActions
                selection={selection}
                onChange={setSelection}
                categories={categories}
                transactionCount={getTransactionCount(selection.category)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
