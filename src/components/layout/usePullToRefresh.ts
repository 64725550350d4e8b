import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';
import { showErrorToast } from '../overlays/toast';

/** Returns RefreshControl props whose spinner shows only for a pull, until `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refreshContent,
    tintColor: colors.textSecondary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
