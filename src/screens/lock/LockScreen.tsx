import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components';
import { useBiometryType } from '../../components/lock/useBiometryType';
import type { BiometryType } from '../../services/biometrics';
import type { Challenge } from '../../state/lockSlice';
import { BIOMETRY_ICONS } from './biometryIcons';
import { EmailSignInButton } from './components/EmailSignInButton';
import { LockLayout } from './components/LockLayout';
import { useUnlockPrompt } from './useUnlockPrompt';

function getMessage(
  { results }: Challenge,
  biometryType: BiometryType,
  t: TFunction,
): string {
  if (results.passcode === 'unavailable') {
    return t('lock.message.signInRequired');
  }
  if (results.biometrics === 'unavailable') {
    return t(`lock.${biometryType}.unavailable`);
  }
  return results.biometrics === 'failed'
    ? t(`lock.${biometryType}.failed`)
    : t('lock.message.default');
}

export function LockScreen({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const biometryType = useBiometryType() ?? 'generic';
  const showPrompt = useUnlockPrompt();
  const { canUsePasscode, results } = challenge;
  const canUseBiometrics = results.biometrics !== 'unavailable';
  const isSignInRequired = results.passcode === 'unavailable';

  return (
    <LockLayout
      title={t('lock.title')}
      message={getMessage(challenge, biometryType, t)}
    >
      {canUseBiometrics && (
        <ActionButton
          variant="onHeader"
          icon={BIOMETRY_ICONS[biometryType]}
          label={t(
            `lock.${biometryType}.${results.biometrics ? 'retry' : 'unlock'}`,
          )}
          onPress={() => showPrompt('biometrics')}
        />
      )}
      {isSignInRequired && <EmailSignInButton isPrimary={!canUseBiometrics} />}
      {canUsePasscode && (
        <ActionButton
          variant={
            canUseBiometrics || isSignInRequired
              ? 'onHeaderSecondary'
              : 'onHeader'
          }
          label={t('lock.usePasscode')}
          onPress={() => showPrompt('passcode')}
        />
      )}
      {results.passcode && !isSignInRequired && <EmailSignInButton />}
    </LockLayout>
  );
}
