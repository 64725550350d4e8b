import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../state/hooks';
import { palette } from '../../theme';
import { SwitchRow } from '../lists/SwitchRow';
import { showToast } from '../overlays/toast';
import { IconCircle } from '../ui/IconCircle';
import { useBiometryType } from './useBiometryType';
import { useLockToggle } from './useLockToggle';

export function LockRow() {
  const { t } = useTranslation();
  const isOn = useAppSelector(state => state.lock.mode === 'on');
  const biometryType = useBiometryType();
  const { isPending, toggleLock } = useLockToggle();

  async function changeSetting(isEnabled: boolean) {
    const result = await toggleLock(isEnabled);
    if (result === 'failed' || result === 'unavailable') {
      showToast({
        tone: 'error',
        message: translate => translate('lock.setting.notChanged'),
      });
    }
  }

  function getSubtitle() {
    if (biometryType !== null) {
      return t('lock.setting.description');
    }
    return isOn
      ? t('lock.setting.passcodeOnly')
      : t('lock.setting.unavailable');
  }

  return (
    <SwitchRow
      title={t(`lock.${biometryType ?? 'generic'}.setting`)}
      subtitle={getSubtitle()}
      leading={<IconCircle icon="lock-closed" color={palette.green} />}
      isOn={isOn}
      isDisabled={isPending || (!isOn && !biometryType)}
      onChange={changeSetting}
    />
  );
}
