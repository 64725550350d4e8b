import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onNegative',
  onHeader: 'headerStart',
  onHeaderSecondary: 'onHeader',
} satisfies Record<string, ColorName>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isPending = false,
  isDisabled = false,
  disabledReason,
  style,
  testID,
}: ActionButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <View style={[styles.container, style]}>
      <TapTarget
        aria-label={label}
        aria-busy={isPending}
        accessibilityHint={disabledReason}
        disabled={isPending || isDisabled || Boolean(disabledReason)}
        onPress={() => onPress()}
        style={[styles.button, styles[variant], isPending && styles.pending]}
        testID={testID}
      >
        {isPending && (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        )}
        {icon && !isPending && <Icon name={icon} color={labelColor} />}
        <AppText
          variant="button"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
      </TapTarget>
      {disabledReason ? (
        <AppText variant="secondary" color="textSecondary" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  pending: { opacity: 0.8 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.negative },
  onHeader: { backgroundColor: colors.onHeader },
  onHeaderSecondary: { backgroundColor: colors.headerControl },
}));
