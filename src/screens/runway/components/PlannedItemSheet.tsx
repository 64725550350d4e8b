import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedItem } from '../../../api/plannedItems';
import { DiscardDialog, Sheet } from '../../../components';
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
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function discardChanges() {
    setIsDiscardOpen(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}
        isSwipeDisabled={isDirty}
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
      </Sheet>
      <DiscardDialog
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
