import { View } from 'react-native';
import {
  createStyles,
  radius,
  reviewButtonGradient,
  spacing,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Icon } from '../ui/Icon';

const BUTTON_SIZE = 56;
const MAX_DISPLAYED_COUNT = 99;

export function ReviewTabIcon({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <View style={styles.button}>
        <GradientFill gradient={reviewButtonGradient} />
        <Icon name="checkmark-done" size={26} color="onHeader" />
      </View>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText
            isTabular
            variant="tab"
            color="onCountBadge"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    padding: spacing.xs,
    marginBottom: -spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.countBadge,
  },
}));
