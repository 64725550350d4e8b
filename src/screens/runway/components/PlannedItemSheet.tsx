import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedItem } from '../../../api/plannedItems';
import { FormSheet } from '../../../components';
import { DeletePlannedItemButton } from './DeletePlannedItemButton';
import { PlannedItemForm } from './PlannedItemForm';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** The item to edit. Without it the sheet adds one. */
  item: PlannedItem | undefined;
  currency: string;
  currentMonth: string;
}

export function PlannedItemSheet({
  isOpen,
  onClose,
  item,
  currency,
  currentMonth,
}: Props) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      hasChanges={isDirty}
      title={t(
        item ? 'runway.plannedItem.editTitle' : 'runway.plannedItem.addTitle',
      )}
    >
      <PlannedItemForm
        key={item?.id}
        item={item}
        currency={currency}
        currentMonth={currentMonth}
        onDirtyChange={setIsDirty}
        onSaved={onClose}
      />
      {item && <DeletePlannedItemButton item={item} onDeleted={onClose} />}
    </FormSheet>
  );
}
