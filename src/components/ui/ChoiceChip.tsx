import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface Props extends Pick<TapTargetProps, 'aria-label' | 'testID'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  /** Defaults to a chevron for a `button` chip. */
  trailingIcon?: IconName;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  trailingIcon = role === 'button' ? 'chevron-down' : undefined,
  ...targetProps
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <TapTarget
      {...targetProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="secondaryMedium"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </TapTarget>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1 },
}));
