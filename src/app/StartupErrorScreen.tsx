import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  ConfirmDialog,
  EmptyView,
  OverlayHost,
  Screen,
  ScreenHeader,
} from '../components';

interface Props {
  onRetry: () => void;
  onReset: () => void;
}

export function StartupErrorScreen({ onRetry, onReset }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset() {
    setIsConfirming(false);
    onReset();
  }

  return (
    <OverlayHost>
      <Screen header={<ScreenHeader title={t('common.startup.heading')} />}>
        <EmptyView
          icon="alert-circle"
          tone="warning"
          title={t('common.startup.title')}
          message={t('common.startup.message')}
          action={{ label: t('common.actions.retry'), onPress: onRetry }}
        >
          <ActionButton
            variant="secondary"
            label={t('common.startup.reset')}
            onPress={() => setIsConfirming(true)}
          />
        </EmptyView>
      </Screen>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('common.startup.resetTitle')}
        message={t('common.startup.resetMessage')}
        confirmLabel={t('common.startup.resetConfirm')}
        onConfirm={confirmReset}
        onClose={() => setIsConfirming(false)}
      />
    </OverlayHost>
  );
}
