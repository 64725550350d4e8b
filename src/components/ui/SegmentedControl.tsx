import { View } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface Props<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TapTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.sm + TRACK_PADDING,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.xs + TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
}));
