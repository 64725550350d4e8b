import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findCategory,
  useDeleteCategory,
  useMergeCategory,
  useUpdateCategory,
  type Category,
} from '../../../api/categories';
import { ConfirmDialog, showResultToast } from '../../../components';
import { CategoryPicker } from '../../../components/categories/CategoryPicker';
import { ActionSheet } from '../../../components/query';
import { useFormat } from '../../../utils';
import { CategoryNameSheet } from './CategoryNameSheet';

export interface CategorySelection {
  category: Category;
  /** The open sheet or dialog. The selection outlasts it, so that it can animate out. */
  step: 'menu' | 'rename' | 'pickTarget' | 'merge' | 'delete' | null;
}

interface Props {
  selection: CategorySelection;
  onChange: (selection: CategorySelection) => void;
  categories: readonly Category[];
  /** Undefined until the usage counts have loaded. */
  transactionCount: number | undefined;
}

/** The menu of one category, and the sheets and dialogs that it leads to. */
export function CategoryActions({
  selection: { category, step },
  onChange,
  categories,
  transactionCount,
}: Props) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const updateCategory = useUpdateCategory();
  const mergeCategory = useMergeCategory();
  const deleteCategory = useDeleteCategory();
  const [targetId, setTargetId] = useState('');
  const { id, kind, archived } = category;
  const name = getCategoryName(category);
  const target = getCategoryName(findCategory(categories, targetId));
  const mergeTargets = categories.filter(
    other => other.id !== id && other.kind === kind && !other.archived,
  );
  const archiveAction = archived ? 'restore' : 'archive';
  const showStep = (nextStep: CategorySelection['step']) =>
    onChange({ category, step: nextStep });
  const closeStep = () => showStep(null);

  function toggleArchived() {
    void showResultToast(
      updateCategory.mutateAsync({ id, archived: !archived }),
      translate => translate(`categories.${archiveAction}.done`, { name }),
    );
  }

  async function confirmMerge() {
    await showResultToast(
      mergeCategory.mutateAsync({ sourceId: id, targetId }),
      translate => translate('categories.merge.done', { name, target }),
    );
    closeStep();
  }

  async function confirmDeletion() {
    await showResultToast(deleteCategory.mutateAsync(id), translate =>
      translate('categories.delete.done', { name }),
    );
    closeStep();
  }

  return (
    <>
      <ActionSheet
        isOpen={step === 'menu'}
        onClose={closeStep}
        title={name}
        actions={[
          {
            icon: 'pencil',
            label: t('categories.rename.action'),
            description: t('categories.rename.hint'),
            onPress: () => showStep('rename'),
          },
          {
            icon: 'git-merge',
            label: t('categories.merge.action'),
            description: t('categories.merge.hint'),
            isDisabled: mergeTargets.length === 0,
            onPress: () => showStep('pickTarget'),
          },
          {
            icon: archived ? 'refresh' : 'archive',
            label: t(`categories.${archiveAction}.action`),
            description: t(`categories.${archiveAction}.hint`),
            onPress: toggleArchived,
          },
          {
            icon: 'trash',
            label: t('categories.delete.action'),
            description: transactionCount
              ? t('categories.delete.inUse')
              : t('categories.delete.hint'),
            isDestructive: true,
            isDisabled: Boolean(transactionCount),
            onPress: () => showStep('delete'),
          },
        ]}
      />
      <CategoryNameSheet
        isOpen={step === 'rename'}
        onClose={closeStep}
        category={category}
        categories={categories}
      />
      <CategoryPicker
        isOpen={step === 'pickTarget'}
        onClose={closeStep}
        title={t('categories.merge.pickerTitle', { name })}
        categories={mergeTargets}
        selectedId={null}
        onSelect={selectedId => {
          setTargetId(selectedId);
          showStep('merge');
        }}
      />
      <ConfirmDialog
        isOpen={step === 'merge'}
        onClose={closeStep}
        isDestructive
        icon="git-merge"
        title={t('categories.merge.title', { target })}
        message={t('categories.merge.message', { name, target })}
        confirmLabel={t('categories.merge.action')}
        isPending={mergeCategory.isPending}
        onConfirm={confirmMerge}
      />
      <ConfirmDialog
        isOpen={step === 'delete'}
        onClose={closeStep}
        isDestructive
        icon="trash"
        title={t('categories.delete.title', { name })}
        message={t('categories.delete.message')}
        confirmLabel={t('categories.delete.action')}
        isPending={deleteCategory.isPending}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
