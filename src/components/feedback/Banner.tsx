import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { TONES, type Tone } from '../ui/tones';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {
    label: string;
    onPress: () => void;
    isPending?: boolean;
    isDisabled?: boolean;
  };
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  positive: 'checkmark-circle',
  warning: 'alert-circle',
  negative: 'alert-circle',
};

export function Banner({
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.body}>
        <Icon name={icon} color={foreground} />
        <AppText
          variant="secondaryMedium"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <TextButton {...action} color={foreground} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.control,
  },
  // An action that leaves the body less than flexBasis wraps onto its own line.
  body: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginLeft: 'auto', justifyContent: 'flex-end' },
});
