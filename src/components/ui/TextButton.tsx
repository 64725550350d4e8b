import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface Props extends Pick<
  TapTargetProps,
  'aria-label' | 'style' | 'testID'
> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isPending?: boolean;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isPending = false,
  isDisabled = false,
  style,
  ...targetProps
}: Props) {
  const { colors } = useTheme();
  return (
    <TapTarget
      {...targetProps}
      aria-busy={isPending}
      disabled={isPending || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isPending && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
