import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showResultToast } from '../../../components';
import { useFormat } from '../../../utils';

interface Props {
  sourceType: 'connection' | 'imported';
  name: string;
  deletedCount: number;
  /** A connection's transactions that came from statements. */
  keptCount?: number;
  removeSource: () => Promise<unknown>;
  isOpen: boolean;
  onClose: () => void;
}

export function RemovalDialog({
  sourceType,
  name,
  deletedCount,
  keptCount = 0,
  removeSource,
  isOpen,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isPending, setIsPending] = useState(false);

  const getCountValues = (count: number) => ({
    count,
    total: formatNumber(count),
  });
  const deletedText = t(
    `accounts.remove.${sourceType}`,
    getCountValues(deletedCount),
  );
  const keptText = t('accounts.remove.kept', getCountValues(keptCount));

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
      message={keptCount > 0 ? `${deletedText}\n\n${keptText}` : deletedText}
      confirmLabel={t('accounts.actions.remove')}
      onConfirm={confirmRemoval}
      isPending={isPending}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
}
