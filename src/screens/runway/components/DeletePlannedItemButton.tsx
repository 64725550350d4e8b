import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeletePlannedItem,
  type PlannedItem,
} from '../../../api/plannedItems';
import {
  ConfirmDialog,
  showErrorToast,
  showToast,
  TextButton,
} from '../../../components';
import { useIsOnline } from '../../../state/hooks';

interface Props {
  item: PlannedItem;
  onDeleted: () => void;
}

export function DeletePlannedItemButton({ item, onDeleted }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeletePlannedItem();
  const [isConfirming, setIsConfirming] = useState(false);

  function finishDeletion() {
    setIsConfirming(false);
    showToast({
      message: translate => translate('runway.plannedItem.deleted'),
    });
    onDeleted();
  }

  return (
    <>
      <TextButton
        icon="trash-outline"
        color="negative"
        label={t('runway.plannedItem.delete')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon="trash"
        title={t('runway.plannedItem.deleteTitle')}
        message={t('runway.plannedItem.deleteMessage', { label: item.label })}
        confirmLabel={t('runway.plannedItem.delete')}
        isPending={deletion.isPending}
        onConfirm={() =>
          deletion.mutate(item.id, {
            onSuccess: finishDeletion,
            onError: showErrorToast,
          })
        }
      />
    </>
  );
}
