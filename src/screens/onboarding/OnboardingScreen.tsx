import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateProfile } from '../../api/profile';
import { useSessionActions } from '../../app/runtime/RuntimeContext';
import {
  ActionButton,
  FieldError,
  RowGroup,
  Screen,
  ScreenHeader,
  TextButton,
  useBackButton,
} from '../../components';
import {
  BaseCurrencyField,
  BusinessNameField,
  BusinessTypeField,
  type BusinessFormValues,
} from '../../components/business';
import { LockRow } from '../../components/lock/LockRow';
import { getErrorMessage, useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { StepIntroduction } from './components/StepIntroduction';
import { StepProgress } from './components/StepProgress';

const STEPS = [
  { name: 'name', icon: 'storefront' },
  { name: 'type', icon: 'pricetags' },
  { name: 'currency', icon: 'cash' },
  { name: 'lock', icon: 'shield-checkmark' },
] as const;

const DEFAULT_VALUES: BusinessFormValues = {
  business_name: '',
  business_type: 'general',
  base_currency: 'USD',
};

export function OnboardingScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { signOut } = useSessionActions();
  const createProfile = useCreateProfile();
  const { control, handleSubmit } = useForm({ defaultValues: DEFAULT_VALUES });
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  const submitStep = handleSubmit(values => {
    if (isLastStep) {
      createProfile.mutate({
        ...values,
        business_name: values.business_name.trim(),
        language,
      });
    } else {
      setStepIndex(stepIndex + 1);
    }
  });

  function showPreviousStep() {
    if (!createProfile.isPending) {
      createProfile.reset();
      setStepIndex(stepIndex - 1);
    }
  }
  useBackButton(stepIndex > 0, showPreviousStep);

  return (
    <Screen
      header={
        <ScreenHeader title={t('onboarding.title')}>
          <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
        </ScreenHeader>
      }
      footer={
        <>
          {createProfile.isError && (
            <FieldError message={getErrorMessage(createProfile.error, t)} />
          )}
          <View style={styles.buttons}>
            {stepIndex > 0 && (
              <ActionButton
                variant="secondary"
                label={t('common.actions.back')}
                isDisabled={createProfile.isPending}
                onPress={showPreviousStep}
                style={styles.backButton}
              />
            )}
            <ActionButton
              label={
                isLastStep ? t('onboarding.finish') : t('onboarding.continue')
              }
              isPending={createProfile.isPending}
              onPress={submitStep}
              style={styles.nextButton}
            />
          </View>
        </>
      }
    >
      <StepIntroduction
        icon={step.icon}
        title={t(`onboarding.steps.${step.name}.title`)}
        message={t(`onboarding.steps.${step.name}.message`)}
      />
      {step.name === 'name' && (
        <>
          <BusinessNameField
            control={control}
            returnKeyType="next"
            onSubmitEditing={() => submitStep()}
          />
          <TextButton
            label={t('onboarding.useAnotherEmail')}
            onPress={signOut}
          />
        </>
      )}
      {step.name === 'type' && <BusinessTypeField control={control} />}
      {step.name === 'currency' && <BaseCurrencyField control={control} />}
      {step.name === 'lock' && (
        <RowGroup>
          <LockRow />
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  backButton: { flex: 1 },
  nextButton: { flex: 2 },
});
