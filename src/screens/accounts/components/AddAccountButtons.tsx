import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components';
import type { AddAccountProps } from '../useConnectFlow';
import { useOfflineReason } from '../../../components/query';

export function AddAccountButtons({ connectFlow, onImport }: AddAccountProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  return (
    <>
      {connectFlow.isSupported && (
        <ActionButton
          variant="secondary"
          icon="add"
          label={t('accounts.actions.connect')}
          onPress={connectFlow.start}
          isPending={connectFlow.isPending}
          isDisabled={!connectFlow.canStart}
        />
      )}
      <ActionButton
        variant="secondary"
        icon="document-text-outline"
        label={t('accounts.actions.import')}
        onPress={onImport}
        disabledReason={offlineReason}
      />
    </>
  );
}
