import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BaseInput } from './BaseInput';

interface Props {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isOnHeader?: boolean;
  maxLength?: number;
}

export function SearchField({
  label,
  isOnHeader = false,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hintColor = isOnHeader ? 'onHeaderSecondary' : 'textSecondary';
  return (
    <View style={[styles.field, isOnHeader && styles.fieldOnHeader]}>
      <Icon name="search" size={18} color={hintColor} />
      <BaseInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[hintColor]}
        cursorColor={isOnHeader ? colors.onHeader : colors.primary}
        autoCapitalize="none"
        returnKeyType="search"
        style={isOnHeader && styles.inputOnHeader}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color={hintColor}
          label={t('common.actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
  fieldOnHeader: { backgroundColor: colors.headerControl },
  inputOnHeader: { color: colors.onHeader },
}));
