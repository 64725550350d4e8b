import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { limits } from '../../api/limits';
import { TextField } from '../forms/TextField';
import type { BusinessFieldProps } from './businessForm';

type Props = BusinessFieldProps &
  Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'returnKeyType'>;

export function BusinessNameField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      name="business_name"
      label={t('common.business.name')}
      rules={{
        validate: name =>
          name.trim() !== '' || t('common.business.nameRequired'),
      }}
      maxLength={limits.ProfileCreation.business_name.maxLength}
      hasCounter
      autoCapitalize="words"
      textContentType="organizationName"
    />
  );
}
