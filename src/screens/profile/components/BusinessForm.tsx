import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../../api/profile';
import {
  ActionButton,
  AppText,
  Banner,
  UnsavedChangesGuard,
} from '../../../components';
import {
  BaseCurrencyField,
  BusinessNameField,
  BusinessTypeField,
  type BusinessFormValues,
} from '../../../components/business';
import { useFieldStyles } from '../../../components/forms/fieldStyles';
import { useOfflineReason } from '../../../components/query';
import { spacing } from '../../../theme';
import { useSaveProfile } from '../useSaveProfile';

interface Props {
  profile: Profile;
  onSaved: () => void;
}

export function BusinessForm({ profile, onSaved }: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const offlineReason = useOfflineReason();
  const { saveProfile, isPending, isSuccess } = useSaveProfile();
  const {
    control,
    handleSubmit,
    formState: { dirtyFields, isDirty },
  } = useForm<BusinessFormValues>({
    defaultValues: {
      business_name: profile.business_name,
      business_type: profile.business_type,
      base_currency: profile.base_currency,
    },
  });

  // Leaving in an effect lets the guard render as inactive first.
  useEffect(() => {
    if (isSuccess) {
      onSaved();
    }
  }, [isSuccess, onSaved]);

  // Sending only the changed fields preserves a concurrent change from another device.
  const submitChanges = handleSubmit(values =>
    saveProfile({
      business_name: dirtyFields.business_name
        ? values.business_name.trim()
        : undefined,
      business_type: dirtyFields.business_type
        ? values.business_type
        : undefined,
      base_currency: dirtyFields.base_currency
        ? values.base_currency
        : undefined,
    }),
  );

  return (
    <View style={styles.form}>
      <BusinessNameField control={control} returnKeyType="done" />
      <View style={fieldStyles.container}>
        <AppText variant="secondaryMedium" color="textSecondary">
          {t('common.business.type')}
        </AppText>
        <BusinessTypeField control={control} />
      </View>
      {dirtyFields.business_type && (
        <Banner
          tone="positive"
          icon="information-circle"
          message={t('profile.typeChangeNote')}
        />
      )}
      <BaseCurrencyField control={control} />
      <ActionButton
        label={t('common.actions.save')}
        isPending={isPending}
        isDisabled={!isDirty}
        disabledReason={offlineReason}
        onPress={submitChanges}
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isSuccess} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
