import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface Props extends Pick<TapTargetProps, 'style' | 'testID'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isPending?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  size = 24,
  isPending = false,
  isDisabled = false,
  style,
  testID,
}: Props) {
  const { colors } = useTheme();
  return (
    <TapTarget
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
      testID={testID}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
