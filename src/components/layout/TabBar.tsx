import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { hasKey } from '../../utils';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TapTarget } from '../ui/TapTarget';
import { ReviewTabIcon } from './ReviewTabIcon';
import { REVIEW_BUTTON_RISE, TAB_BAR_HEIGHT } from './useBottomClearance';

/** By route name. Review has the raised button instead of a plain icon. */
const TAB_ICONS = {
  Home: { focused: 'home', idle: 'home-outline' },
  Transactions: { focused: 'list', idle: 'list-outline' },
  Review: null,
  Analysis: { focused: 'stats-chart', idle: 'stats-chart-outline' },
  Profile: { focused: 'person-circle', idle: 'person-circle-outline' },
} satisfies Record<string, { focused: IconName; idle: IconName } | null>;

interface Props extends BottomTabBarProps {
  reviewCount: number;
}

export function TabBar({ state, navigation, insets, reviewCount }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab(
    { key, name }: (typeof state.routes)[number],
    index: number,
  ) {
    if (!hasKey(TAB_ICONS, name)) {
      throw new Error(`TAB_ICONS has no entry for route name "${name}"`);
    }
    const icons = TAB_ICONS[name];
    const isFocused = index === state.index;
    const color = isFocused ? 'primary' : 'textSecondary';
    const label = t(`common.tabs.${name}`);
    const hasCount = name === 'Review' && reviewCount > 0;

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        navigation.navigate(name);
      }
    }

    return (
      <TapTarget
        key={key}
        role="tab"
        aria-selected={isFocused}
        aria-label={
          hasCount
            ? t('common.reviewTabWithCount', { total: reviewCount })
            : label
        }
        onPress={selectTab}
        style={[styles.tab, !icons && styles.raisedTab]}
        testID={`tab-${name}`}
      >
        {icons ? (
          <Icon
            name={isFocused ? icons.focused : icons.idle}
            size={24}
            color={color}
          />
        ) : (
          <ReviewTabIcon count={reviewCount} />
        )}
        <AppText
          variant="tab"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </TapTarget>
    );
  }

  // The container includes the raised area, because Android drops touches outside a parent's bounds.
  return (
    <View
      role="tablist"
      style={[styles.container, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.background} />
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: REVIEW_BUTTON_RISE,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    // A shadow is invisible in the dark theme, where cards would merge with the bar.
    boxShadow: isDark ? `0 -1px 0 ${colors.border}` : shadows.tabBar,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 7,
  },
  // Wider than a tab on a narrow phone, so that the longest label is not truncated.
  label: { minWidth: 80 },
  raisedTab: { height: TAB_BAR_HEIGHT + REVIEW_BUTTON_RISE },
}));
