import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CATEGORY_KINDS,
  findCategory,
  type Category,
} from '../../api/categories';
import type { Transaction } from '../../api/editOverlay';
import { useFormat } from '../../utils';
import { OptionSheet, type SheetOption } from '../overlays/OptionSheet';
import type { OverlayProps } from '../overlays/Overlay';
import { CategoryIcon } from '../ui/CategoryIcon';

export const OPTION_ICON_SIZE = 36;

interface Props extends OverlayProps {
  title: string;
  categories: readonly Category[];
  selectedId: string | null;
  onSelect: (categoryId: string) => void;
  /** Puts this row's suggestion first, and income before expenses for money in. */
  transaction?: Transaction;
  /** Archived categories are otherwise listed only while selected. */
  includesArchived?: boolean;
  /** Choices that are not categories, listed after the suggestion. */
  extraOptions?: readonly SheetOption<string>[];
  footer?: ReactNode;
}

export function CategoryPicker({
  categories,
  selectedId,
  transaction,
  includesArchived = false,
  extraOptions = [],
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const { formatPercent, getCategoryName } = useFormat();
  const choices = categories.filter(
    ({ id, archived }) => includesArchived || !archived || id === selectedId,
  );
  const suggestion = findCategory(choices, transaction?.suggested_category_id);
  const isMoneyIn = Number(transaction?.amount) > 0;
  const kinds = isMoneyIn ? [...CATEGORY_KINDS].reverse() : CATEGORY_KINDS;

  function createOption(category: Category): SheetOption<string> {
    return {
      value: category.id,
      label: getCategoryName(category),
      description: category.archived ? t('categories.archived') : undefined,
      group: t(`categories.groups.${category.kind}`),
      leading: <CategoryIcon category={category} size={OPTION_ICON_SIZE} />,
    };
  }

  const suggestionOption = suggestion && {
    ...createOption(suggestion),
    group: t('categories.picker.suggested'),
    description: t('categories.picker.confidence', {
      percent: formatPercent(transaction?.suggestion_confidence ?? 0),
    }),
  };
  const categoryOptions = kinds
    .flatMap(kind => choices.filter(category => category.kind === kind))
    .filter(category => category !== suggestion)
    .map(createOption);

  return (
    <OptionSheet<string>
      {...sheetProps}
      searchLabel={t('categories.picker.search')}
      selectedValue={selectedId ?? ''}
      options={[
        ...(suggestionOption ? [suggestionOption] : []),
        ...extraOptions,
        ...categoryOptions,
      ]}
    />
  );
}
