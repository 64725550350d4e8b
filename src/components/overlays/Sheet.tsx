import { Overlay, type OverlayProps } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet. `children` render in the OverlayHost, outside the screen's contexts,
 * and mount on each opening. The state of a controlled input belongs inside them.
 */
export function Sheet({
  isOpen,
  ...panelProps
}: OverlayProps & SheetPanelProps) {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
