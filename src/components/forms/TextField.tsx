import { useState } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { BaseInput } from './BaseInput';
import { FieldError } from './FieldError';
import { useFieldStyles } from './fieldStyles';

interface Props<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>
  extends
    Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>,
    Omit<TextInputProps, 'value' | 'defaultValue' | 'onChangeText' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Text before the input, such as a currency symbol. */
  prefix?: string;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
}

export function TextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  label,
  isLabelHidden = false,
  icon,
  prefix,
  hasCounter = false,
  onFocus,
  onBlur,
  ...inputProps
}: Props<Values, Name>) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const value: string = field.value;

  return (
    <View style={fieldStyles.container}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <AppText aria-hidden variant="secondaryMedium" color="textSecondary">
            {label}
          </AppText>
          {hasCounter && (
            <AppText isTabular variant="secondary" color="textSecondary">
              {t('common.characterCount', {
                length: value.length,
                limit: inputProps.maxLength,
              })}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        {prefix ? (
          <AppText variant="input" color="textSecondary">
            {prefix}
          </AppText>
        ) : null}
        <BaseInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          value={value}
          onChangeText={field.onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            field.onBlur();
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
