import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSyncRunning, useAccounts } from '../../../api/accounts';
import type { HomeReport } from '../../../api/reports';
import { AppText, Icon } from '../../../components';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';

const MINUTE_MS = 60_000;

function useRenderEveryMinute(): void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}

function useFreshnessLabel(report: HomeReport): string | null {
  const { t } = useTranslation();
  const { formatRelativeTime, formatShortDate } = useFormat();
  const connections = useAccounts().data?.connections ?? [];
  useRenderEveryMinute();

  if (connections.some(isSyncRunning)) {
    return t('home.freshness.syncing');
  }
  if (report.last_synced_at) {
    return t('home.freshness.synced', {
      time: formatRelativeTime(report.last_synced_at),
    });
  }
  if (report.data_end_date) {
    return t('home.freshness.imported', {
      date: formatShortDate(report.data_end_date),
    });
  }
  return null;
}

export function Freshness({ report }: { report: HomeReport }) {
  const label = useFreshnessLabel(report);

  return (
    label !== null && (
      <View style={styles.freshness}>
        <Icon name="sync" size={14} color="onHeaderSecondary" />
        <AppText
          variant="secondary"
          color="onHeaderSecondary"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  freshness: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
