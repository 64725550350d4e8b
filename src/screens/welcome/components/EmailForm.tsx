import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/ApiError';
import { useRequestCode } from '../../../api/auth';
import { limits } from '../../../api/limits';
import { ActionButton, FieldError, TextField } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { isEmailAddress, normalizeEmail } from '../signInInput';

export function EmailForm({
  onCodeSent,
}: {
  onCodeSent: (email: string) => void;
}) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit, getFieldState, trigger } = useForm({
    defaultValues: { email: '' },
  });

  // A validation message is stored translated, so a language switch must produce it again.
  useEffect(() => {
    if (getFieldState('email').invalid) {
      void trigger('email');
    }
  }, [t, getFieldState, trigger]);

  const submitEmail = handleSubmit(values => {
    const email = normalizeEmail(values.email);
    if (!requestCode.isPending) {
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  });

  const isAddressRefused =
    getErrorCode(requestCode.error) === 'invalid_request';

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('welcome.email')}
        isLabelHidden
        placeholder={t('welcome.email')}
        icon="mail-outline"
        rules={{
          validate: email =>
            isEmailAddress(normalizeEmail(email)) || t('welcome.emailInvalid'),
          onChange: () => requestCode.isError && requestCode.reset(),
        }}
        maxLength={limits.CodeRequest.email.maxLength}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      {requestCode.isError && (
        <FieldError
          message={
            isAddressRefused
              ? t('welcome.emailInvalid')
              : getErrorMessage(requestCode.error, t)
          }
        />
      )}
      <ActionButton
        label={t('welcome.sendCode')}
        isPending={requestCode.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
