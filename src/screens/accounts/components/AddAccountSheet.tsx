import { useTranslation } from 'react-i18next';

import type { AddAccountProps } from '../useConnectFlow';
import { ActionSheet } from '../../../components/query';

interface Props extends AddAccountProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddAccountSheet({
  connectFlow,
  onImport,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('accounts.actions.add')}
      actions={[
        {
          label: t('accounts.actions.connect'),
          description: connectFlow.isSupported
            ? t('accounts.hints.connect')
            : t('accounts.hints.connectUnsupported'),
          icon: 'business',
          onPress: connectFlow.start,
          isDisabled: !connectFlow.isSupported || !connectFlow.canStart,
        },
        {
          label: t('accounts.actions.import'),
          description: t('accounts.hints.import'),
          icon: 'document-text',
          onPress: onImport,
        },
      ]}
    />
  );
}
