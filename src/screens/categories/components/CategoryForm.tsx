import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CATEGORY_KINDS,
  useCreateCategory,
  useUpdateCategory,
  type Category,
  type CategoryKind,
} from '../../../api/categories';
import { limits } from '../../../api/limits';
import {
  ActionButton,
  SegmentedControl,
  showToast,
  TextField,
} from '../../../components';
import { useOfflineReason } from '../../../components/query';
import { getErrorMessage } from '../../../i18n';
import { normalizeText, useFormat } from '../../../utils';

interface FormValues {
  name: string;
  kind: CategoryKind;
}

interface Props {
  category: Category | undefined;
  categories: readonly Category[];
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

/** Removes differences of case, character width and spacing, as the server does. */
function normalizeName(name: string): string {
  return normalizeText(name).trim().replace(/\s+/g, ' ');
}

export function CategoryForm({
  category,
  categories,
  onDirtyChange,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const { getCategoryName } = useFormat();
  const offlineReason = useOfflineReason();
  const createCategory = useCreateCategory();
  const updateCategory = useUpdateCategory();
  const currentName = category ? getCategoryName(category) : '';
  const { control, formState, handleSubmit, setError } = useForm<FormValues>({
    defaultValues: { name: currentName, kind: category?.kind ?? 'expense' },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { isDirty, isSubmitting } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  // The server cannot check this: it does not know the translated names.
  function validateName(name: string): string | true {
    const normalizedName = normalizeName(name);
    if (normalizedName === '') {
      return t('categories.form.nameRequired');
    }
    const duplicate = categories.find(
      other =>
        other.id !== category?.id &&
        normalizeName(getCategoryName(other)) === normalizedName,
    );
    if (duplicate?.archived) {
      return t('categories.form.nameArchived');
    }
    const isTaken =
      duplicate || normalizeName(t('common.uncategorized')) === normalizedName;
    return isTaken ? t('errors.codes.category_name_taken') : true;
  }

  async function saveCategory(values: FormValues) {
    const name = values.name.trim();
    // Storing an unchanged translated name would stop it from following the language.
    if (name === currentName) {
      onSaved();
      return;
    }
    try {
      await (category
        ? updateCategory.mutateAsync({ id: category.id, name })
        : createCategory.mutateAsync({ name, kind: values.kind }));
    } catch (error) {
      setError('name', { message: getErrorMessage(error, t) });
      return;
    }
    const action = category ? 'rename' : 'add';
    showToast({
      message: translate => translate(`categories.${action}.done`, { name }),
    });
    onSaved();
  }

  const submitForm = handleSubmit(saveCategory);
  return (
    <>
      <TextField
        autoFocus
        hasCounter
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t('categories.form.name')}
        maxLength={limits.CategoryCreation.name.maxLength}
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      {!category && (
        <SegmentedControl
          label={t('categories.form.kind')}
          options={CATEGORY_KINDS.map(kind => ({
            value: kind,
            label: t(`categories.kinds.${kind}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      <ActionButton
        label={t('common.actions.save')}
        isPending={isSubmitting}
        disabledReason={offlineReason}
        onPress={submitForm}
      />
    </>
  );
}
