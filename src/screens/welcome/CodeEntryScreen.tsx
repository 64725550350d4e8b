import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../api/ApiError';
import { useRequestCode } from '../../api/auth';
import type { StackScreenProps } from '../../app/navigation/types';
import { useSessionActions } from '../../app/runtime/RuntimeContext';
import {
  ActionButton,
  AppText,
  FieldError,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  TextButton,
} from '../../components';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';
import { CodeInput } from './components/CodeInput';
import { CODE_LENGTH } from './signInInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

function needsNewCode(error: unknown): boolean {
  return ['code_expired', 'too_many_attempts'].includes(getErrorCode(error));
}

/** Other failures, such as a lost connection, leave the typed code in place for a retry. */
function isCodeRefused(error: unknown): boolean {
  return getErrorCode(error) === 'code_invalid' || needsNewCode(error);
}

export function CodeEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCode();
  const verification = useMutation({
    mutationFn: signIn,
    onError: error => isCodeRefused(error) && setCode(''),
  });
  const canResend = remainingSeconds === 0 || needsNewCode(verification.error);

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate({ email, code: nextCode });
    } else {
      verification.reset();
    }
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        verification.reset();
        restartCountdown();
        showToast({ message: translate => translate('welcome.code.resent') });
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('welcome.code.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <View style={styles.instructions}>
        <AppText color="textSecondary" align="center">
          {t('welcome.code.instructions')}
        </AppText>
        <AppText variant="section" align="center">
          {email}
        </AppText>
      </View>
      <CodeInput
        code={code}
        onChange={changeCode}
        isInvalid={isCodeRefused(verification.error)}
      />
      {verification.isError && (
        <FieldError message={getErrorMessage(verification.error, t)} />
      )}
      <ActionButton
        label={t('welcome.code.submit')}
        isPending={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verification.mutate({ email, code })}
        style={styles.submit}
      />
      {canResend ? (
        <TextButton
          label={t('welcome.code.resend')}
          isPending={requestCode.isPending}
          onPress={resendCode}
        />
      ) : (
        <AppText
          isTabular
          variant="bodyMedium"
          color="textSecondary"
          align="center"
          style={styles.countdown}
        >
          {t('welcome.code.resendIn', { seconds: remainingSeconds })}
        </AppText>
      )}
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('welcome.code.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.xs, paddingVertical: spacing.md },
  countdown: { paddingVertical: spacing.md },
  submit: { marginTop: spacing.sm },
});
