import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../../api/accounts';
import { isTransientError } from '../../../api/ApiError';
import type { SummaryStep } from '../../../api/statements';
import {
  ActionButton,
  Banner,
  DiscardDialog,
  Screen,
  UnsavedChangesGuard,
  useBackButton,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { useFormat } from '../../../utils';
import { useOfflineReason } from '../../../components/query';
import { useAccountForm } from '../useAccountForm';
import type { ImportMutation } from '../useImport';
import type { PreviewFlow, PreviewPage } from '../usePreviewFlow';
import { AccountFields } from './AccountFields';
import { ConnectedAccountPanel } from './ConnectedAccountPanel';
import { ReadingOptions } from './ReadingOptions';
import { SummaryHeader } from './SummaryHeader';
import { SummaryNotices } from './SummaryNotices';
import { NewRows, OmittedRows } from './SummaryRows';

interface Props {
  page: PreviewPage;
  summary: SummaryStep;
  flow: PreviewFlow;
  importing: ImportMutation;
  onBack: () => void;
}

export function ImportSummary({
  page,
  summary,
  flow,
  importing,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const offlineReason = useOfflineReason();
  const { document, choices } = page;
  const connectedName = summary.connected_account_name;
  const isNewAccount = !choices.account_id && connectedName === null;
  const importedAccount = useAccounts().data?.imported_accounts.find(
    ({ id }) => id === choices.account_id,
  );
  const { form, hasChanges, getImportFields } = useAccountForm(
    summary,
    isNewAccount,
  );
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [discardAction, setDiscardAction] = useState<() => void>();
  const hasUnsentChanges = hasChanges && !importing.isPending;
  const isBusy = importing.isPending || flow.isRefreshing;

  function confirmDiscard(action: () => void) {
    if (hasUnsentChanges) {
      setDiscardAction(() => action);
    } else {
      action();
    }
  }
  function discardChanges() {
    setDiscardAction(undefined);
    discardAction?.();
  }

  useBackButton(hasUnsentChanges, () => confirmDiscard(onBack));

  function askAgain() {
    importing.reset();
    flow.advance({ answers: [], ignore_remembered_answers: true });
  }

  const submit = form.handleSubmit(values =>
    importing.mutate({
      document,
      fields: { ...choices, ...getImportFields(values) },
    }),
  );

  function getButtonLabel() {
    const count = summary.new_count;
    if (importing.isPending) {
      return t('statements.summary.importing');
    }
    if (count > 0) {
      return t('statements.summary.import', {
        count,
        total: formatNumber(count),
      });
    }
    return connectedName === null
      ? t('statements.summary.saveAccount')
      : t('statements.connected.finish');
  }

  const footer = (
    <>
      {importing.isError && (
        <Banner
          tone="negative"
          message={
            isTransientError(importing.error)
              ? t('statements.summary.unconfirmed')
              : getErrorMessage(importing.error, t)
          }
        />
      )}
      <ActionButton
        label={getButtonLabel()}
        onPress={submit}
        isPending={isBusy}
        isDisabled={summary.warnings.includes('different_transactions')}
        disabledReason={importing.isPending ? undefined : offlineReason}
      />
    </>
  );

  return (
    <Screen
      scroll="all"
      header={
        <SummaryHeader
          summary={summary}
          currency={currency}
          onBack={() => confirmDiscard(onBack)}
        />
      }
      footer={footer}
    >
      <SummaryNotices
        summary={summary}
        isAccountChosen={Boolean(choices.account_id)}
        importedAccountName={importedAccount?.name}
      />
      {connectedName !== null ? (
        <ConnectedAccountPanel name={connectedName} summary={summary} />
      ) : (
        <AccountFields
          control={form.control}
          summary={summary}
          title={
            isNewAccount
              ? t('statements.account.new')
              : (importedAccount?.name ?? t('statements.form.account'))
          }
          isNewAccount={isNewAccount}
        />
      )}
      <OmittedRows summary={summary} currency={currency} />
      <NewRows summary={summary} currency={currency} />
      <ReadingOptions
        summary={summary}
        choices={choices}
        isDisabled={isBusy || offlineReason !== undefined}
        onChange={flow.refresh}
        onAskAgain={() => confirmDiscard(askAgain)}
      />
      <UnsavedChangesGuard hasChanges={hasUnsentChanges} />
      <DiscardDialog
        isOpen={discardAction !== undefined}
        onClose={() => setDiscardAction(undefined)}
        onConfirm={discardChanges}
      />
    </Screen>
  );
}
