import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../../app/runtime/RuntimeContext';
import { ConfirmDialog, IconCircle, ListRow } from '../../../components';
import { selectUnsentEditCount } from '../../../state/editQueueSlice';
import { useAppSelector } from '../../../state/hooks';
import { palette } from '../../../theme';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const unsentEditCount = useAppSelector(selectUnsentEditCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('profile.signOut.action')}
        leading={<IconCircle icon="log-out" color={palette.gray} />}
        hasChevron={false}
        onPress={unsentEditCount > 0 ? () => setIsDialogOpen(true) : signOut}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        isDestructive
        icon="cloud-offline"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message', { count: unsentEditCount })}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
      />
    </>
  );
}
