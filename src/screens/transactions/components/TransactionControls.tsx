import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findCategory, type Category } from '../../../api/categories';
import { createRowEdit, type Transaction } from '../../../api/editOverlay';
import { useQueueEdit } from '../../../api/transactions';
import {
  CategoryIcon,
  IconCircle,
  ListRow,
  RowGroup,
  SwitchRow,
  TextButton,
} from '../../../components';
import { CategoryPicker } from '../../../components/categories/CategoryPicker';
import type { TransactionChanges } from '../../../state/editQueueSlice';
import { palette } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  transaction: Transaction;
  categories: readonly Category[];
}

/** The category and the switches. Each change is queued at once as its own edit. */
export function TransactionControls({ transaction, categories }: Props) {
  const { t } = useTranslation();
  const { formatPercent, getCategoryName } = useFormat();
  const queueEdit = useQueueEdit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const category = findCategory(categories, transaction.category_id);
  const suggestion = findCategory(
    categories,
    transaction.suggested_category_id,
  );

  function changeTransaction(changes: TransactionChanges) {
    queueEdit(createRowEdit(transaction, changes));
  }

  function clearCategory() {
    setIsPickerOpen(false);
    changeTransaction({ category_id: null });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          testID="category-row"
          accessibilityHint={t('categories.picker.title')}
          title={getCategoryName(category)}
          subtitle={
            suggestion &&
            t('transactions.detail.suggestion', {
              category: getCategoryName(suggestion),
              percent: formatPercent(transaction.suggestion_confidence ?? 0),
            })
          }
          leading={<CategoryIcon category={category} />}
          onPress={() => setIsPickerOpen(true)}
        />
        <SwitchRow
          title={t('transactions.detail.reviewed')}
          leading={<IconCircle icon="checkmark-done" color={palette.green} />}
          isOn={transaction.review_state === 'reviewed'}
          onChange={isOn =>
            changeTransaction({
              review_state: isOn ? 'reviewed' : 'unreviewed',
            })
          }
        />
        <SwitchRow
          title={t('transactions.detail.transfer')}
          leading={<IconCircle icon="swap-horizontal" color={palette.blue} />}
          isOn={transaction.is_transfer}
          onChange={isOn => changeTransaction({ is_transfer: isOn })}
        />
        <SwitchRow
          title={t('transactions.detail.oneTime')}
          subtitle={t('transactions.detail.oneTimeHint')}
          leading={<IconCircle icon="flag" color={palette.violet} />}
          isOn={transaction.is_one_time}
          onChange={isOn => changeTransaction({ is_one_time: isOn })}
        />
      </RowGroup>
      <CategoryPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('categories.picker.title')}
        categories={categories}
        transaction={transaction}
        selectedId={transaction.category_id}
        onSelect={categoryId => changeTransaction({ category_id: categoryId })}
        footer={
          category && (
            <TextButton
              label={t('transactions.detail.clearCategory')}
              onPress={clearCategory}
            />
          )
        }
      />
    </>
  );
}
