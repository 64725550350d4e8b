import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

export const TAB_BAR_HEIGHT = 58;

/** How far the Review button rises above the tab bar. */
export const REVIEW_BUTTON_RISE = 26;

/** The space above the bottom inset that the tab bar and its raised button need. */
export const TAB_BAR_CLEARANCE =
  TAB_BAR_HEIGHT + REVIEW_BUTTON_RISE + spacing.sm;

/** Returns the bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return insets.bottom + (hasTabBar ? TAB_BAR_CLEARANCE : spacing.lg);
}
