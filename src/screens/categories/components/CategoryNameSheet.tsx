import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../../api/categories';
import { FormSheet } from '../../../components';
import { CategoryForm } from './CategoryForm';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** The category to rename. Without it the sheet adds one. */
  category?: Category;
  categories: readonly Category[];
}

export function CategoryNameSheet({
  isOpen,
  onClose,
  category,
  categories,
}: Props) {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      hasChanges={hasChanges}
      title={
        category ? t('categories.rename.title') : t('categories.add.title')
      }
    >
      <CategoryForm
        category={category}
        categories={categories}
        onDirtyChange={setHasChanges}
        onSaved={onClose}
      />
    </FormSheet>
  );
}
