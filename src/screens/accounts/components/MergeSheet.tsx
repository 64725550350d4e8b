import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMergeAccount, type Account } from '../../../api/accounts';
import {
  ConfirmDialog,
  OptionSheet,
  showResultToast,
} from '../../../components';
import { AccountTypeIcon } from '../../../components/banking/AccountTypeIcon';
import { joinDetails, useFormat } from '../../../utils';
import type { MergeTarget } from '../mergeTargets';

interface Props {
  source: Account;
  targets: MergeTarget[];
  isOpen: boolean;
  onClose: () => void;
}

/** Asks which connected account the imported `source` is, then for a confirmation. */
export function MergeSheet({ source, targets, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const merge = useMergeAccount();
  // Kept after the dialog closes, so that its text stays while it fades out.
  const [target, setTarget] = useState<Account>();
  const [isConfirming, setIsConfirming] = useState(false);
  const names = { name: source.name, target: target?.name };

  function selectTarget(index: number) {
    setTarget(targets[index]?.account);
    setIsConfirming(true);
  }

  async function confirmMerge(targetId: string) {
    await showResultToast(
      merge.mutateAsync({ accountId: source.id, targetId }),
      translate => translate('accounts.merge.done', names),
    );
    setIsConfirming(false);
  }

  return (
    <>
      <OptionSheet
        title={t('accounts.merge.choose')}
        options={targets.map(({ account, connection }, index) => ({
          value: index,
          label: account.name,
          description: joinDetails([
            connection.institution_name,
            account.mask,
            account.is_closed
              ? t('accounts.account.closed')
              : formatMoney(account.current_balance, account.currency),
          ]),
          leading: (
            <AccountTypeIcon type={account.type} isClosed={account.is_closed} />
          ),
        }))}
        onSelect={selectTarget}
        isOpen={isOpen}
        onClose={onClose}
      />
      {target && (
        <ConfirmDialog
          icon="link"
          title={t('accounts.merge.title')}
          message={t('accounts.merge.message', names)}
          confirmLabel={t('accounts.merge.confirm')}
          onConfirm={() => confirmMerge(target.id)}
          isPending={merge.isPending}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
