import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../../app/runtime/RuntimeContext';
import {
  ConfirmDialog,
  IconCircle,
  ListRow,
  showErrorToast,
  showToast,
} from '../../../components';
import { useOfflineReason } from '../../../components/query';
import { palette } from '../../../theme';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { deleteAccount } = useSessionActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () =>
      showToast({
        message: translate => translate('profile.deleteAccount.done'),
      }),
    onError: showErrorToast,
    onSettled: () => setIsDialogOpen(false),
  });
  return (
    <>
      <ListRow
        title={t('profile.deleteAccount.action')}
        titleColor="negative"
        subtitle={offlineReason}
        leading={<IconCircle icon="trash" color={palette.red} />}
        hasChevron={false}
        isDisabled={offlineReason !== undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        isDestructive
        icon="trash"
        title={t('profile.deleteAccount.title')}
        message={t('profile.deleteAccount.message')}
        confirmLabel={t('profile.deleteAccount.confirm')}
        isPending={deletion.isPending}
        onConfirm={deletion.mutate}
      />
    </>
  );
}
