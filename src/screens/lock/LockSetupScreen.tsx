import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components';
import { useBiometryType } from '../../components/lock/useBiometryType';
import { useLockToggle } from '../../components/lock/useLockToggle';
import { useAppDispatch } from '../../state/hooks';
import { lockSetupSkipped } from '../../state/lockSlice';
import { BIOMETRY_ICONS } from './biometryIcons';
import { LockLayout } from './components/LockLayout';

/** Follows an email sign-in by an owner who uses the lock. It can always be skipped. */
export function LockSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometryType = useBiometryType();
  const { isPending, toggleLock } = useLockToggle();
  const [hasFailed, setHasFailed] = useState(false);

  async function enableLock() {
    const result = await toggleLock(true);
    setHasFailed(result === 'failed' || result === 'unavailable');
  }

  function getMessage() {
    if (biometryType === null) {
      return t('lock.setup.unavailable');
    }
    return hasFailed ? t('lock.setting.notChanged') : t('lock.setup.message');
  }

  return (
    <LockLayout title={t('lock.setup.title')} message={getMessage()}>
      {biometryType && (
        <ActionButton
          variant="onHeader"
          icon={BIOMETRY_ICONS[biometryType]}
          label={t('lock.setup.enable')}
          isPending={isPending}
          onPress={enableLock}
        />
      )}
      <ActionButton
        variant={biometryType === null ? 'onHeader' : 'onHeaderSecondary'}
        label={t('lock.setup.skip')}
        isDisabled={isPending}
        onPress={() => dispatch(lockSetupSkipped())}
      />
    </LockLayout>
  );
}
