import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showResultToast } from '../../../components';
import { useFormat } from '../../../utils';

interface Props {
  sourceType: 'connection' | 'imported';
  name: string;
  transactionCount: number;
  removeSource: () => Promise<unknown>;
  isOpen: boolean;
  onClose: () => void;
}

export function RemovalDialog({
  sourceType,
  name,
  transactionCount,
  removeSource,
  isOpen,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isPending, setIsPending] = useState(false);

  async function confirmRemoval() {
    setIsPending(true);
    const isRemoved = await showResultToast(removeSource(), translate =>
      translate('accounts.remove.done', { name }),
    );
    setIsPending(false);
    if (isRemoved) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash"
      title={t('accounts.remove.title', { name })}
      message={t(`accounts.remove.${sourceType}`, {
        count: transactionCount,
        total: formatNumber(transactionCount),
      })}
      confirmLabel={t('accounts.actions.remove')}
      onConfirm={confirmRemoval}
      isPending={isPending}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
}
