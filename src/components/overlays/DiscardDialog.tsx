import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import type { OverlayProps } from './Overlay';

/** Asks before unsaved input is dropped. */
export function DiscardDialog(props: OverlayProps & { onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      icon="create"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
