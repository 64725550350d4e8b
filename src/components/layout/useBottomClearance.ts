import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

export const TAB_BAR_HEIGHT = 58;

/** How far the Review button rises above the tab bar. */
export const REVIEW_BUTTON_RISE = 26;

/** Returns the bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar
    ? insets.bottom + TAB_BAR_HEIGHT + REVIEW_BUTTON_RISE + spacing.sm
    : insets.bottom + spacing.lg;
}
