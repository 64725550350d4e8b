import { useTranslation } from 'react-i18next';

import type { Category } from '../../../api/categories';
import { useDeleteRule, useUpdateRule, type Rule } from '../../../api/rules';
import { ConfirmDialog, showResultToast } from '../../../components';
import { CategoryPicker } from '../../../components/categories/CategoryPicker';
import { ActionSheet } from '../../../components/query';

export interface RuleSelection {
  rule: Rule;
  /** The open sheet or dialog. The selection outlasts it, so that it can animate out. */
  step: 'menu' | 'change' | 'delete' | null;
}

interface Props {
  selection: RuleSelection;
  onChange: (selection: RuleSelection) => void;
  categories: readonly Category[];
}

export function RuleActions({
  selection: { rule, step },
  onChange,
  categories,
}: Props) {
  const { t } = useTranslation();
  const updateRule = useUpdateRule();
  const deleteRule = useDeleteRule();
  const { id, merchant_name: merchant } = rule;
  const closeStep = () => onChange({ rule, step: null });

  function changeCategory(categoryId: string) {
    if (categoryId !== rule.category_id) {
      void showResultToast(
        updateRule.mutateAsync({ id, categoryId }),
        translate => translate('categories.rules.change.done', { merchant }),
      );
    }
  }

  async function confirmDeletion() {
    await showResultToast(deleteRule.mutateAsync(id), translate =>
      translate('categories.rules.delete.done', { merchant }),
    );
    closeStep();
  }

  return (
    <>
      <ActionSheet
        isOpen={step === 'menu'}
        onClose={closeStep}
        title={merchant}
        actions={[
          {
            icon: 'pricetag',
            label: t('categories.rules.change.action'),
            description: t('categories.rules.change.hint'),
            onPress: () => onChange({ rule, step: 'change' }),
          },
          {
            icon: 'trash',
            label: t('categories.rules.delete.action'),
            description: t('categories.rules.delete.hint'),
            isDestructive: true,
            onPress: () => onChange({ rule, step: 'delete' }),
          },
        ]}
      />
      <CategoryPicker
        isOpen={step === 'change'}
        onClose={closeStep}
        title={t('categories.picker.titleForMerchant', { merchant })}
        categories={categories}
        selectedId={rule.category_id}
        onSelect={changeCategory}
      />
      <ConfirmDialog
        isOpen={step === 'delete'}
        onClose={closeStep}
        isDestructive
        icon="trash"
        title={t('categories.rules.delete.title')}
        message={t('categories.rules.delete.message', { merchant })}
        confirmLabel={t('categories.delete.action')}
        isPending={deleteRule.isPending}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
