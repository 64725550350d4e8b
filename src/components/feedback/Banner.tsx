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
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <AppText
          variant="secondaryMedium"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <TextButton {...action} color={foreground} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  // An action that leaves the message less than flexBasis wraps onto its own line.
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    paddingVertical: spacing.md,
  },
  action: { marginLeft: 'auto', justifyContent: 'flex-end' },
});
