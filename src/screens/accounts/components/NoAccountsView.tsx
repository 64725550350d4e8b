import { useTranslation } from 'react-i18next';

import { EmptyView, TextButton } from '../../../components';
import type { AddAccountProps } from '../useConnectFlow';
import { useOfflineReason } from '../../../components/query';

export function NoAccountsView({ connectFlow, onImport }: AddAccountProps) {
  const { t } = useTranslation();
  const disabledReason = useOfflineReason();
  const importLabel = t('accounts.actions.import');

  if (!connectFlow.isSupported) {
    return (
      <EmptyView
        icon="wallet"
        title={t('accounts.empty.title')}
        message={t('accounts.empty.importMessage')}
        action={{ label: importLabel, onPress: onImport, disabledReason }}
      />
    );
  }
  return (
    <EmptyView
      icon="wallet"
      title={t('accounts.empty.title')}
      message={t('accounts.empty.message')}
      action={{
        label: t('accounts.empty.connect'),
        onPress: connectFlow.start,
        isPending: connectFlow.isPending,
        disabledReason,
      }}
    >
      <TextButton
        label={importLabel}
        onPress={onImport}
        isDisabled={!connectFlow.canStart}
      />
    </EmptyView>
  );
}
