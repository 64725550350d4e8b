import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';
import type { SheetPanelProps } from './SheetPanel';

interface Props
  extends OverlayProps, Pick<SheetPanelProps, 'title' | 'children'> {
  hasChanges: boolean;
}

/** A Sheet that asks for confirmation before it is dismissed while `hasChanges`. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
        isSwipeDisabled={hasChanges}
      />
      <DiscardDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={discardChanges}
      />
    </>
  );
}
