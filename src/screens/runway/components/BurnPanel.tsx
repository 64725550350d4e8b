import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile, useUpdateProfile } from '../../../api/profile';
import type { BurnMonth, RunwayReport } from '../../../api/reports';
import {
  AppText,
  Panel,
  SegmentedControl,
  showErrorToast,
} from '../../../components';
import { useIsOnline } from '../../../state/hooks';
import { spacing } from '../../../theme';
import { BurnMonthRow } from './BurnMonthRow';
import { BurnMonthSheet } from './BurnMonthSheet';

const BURN_WINDOWS = [3, 6] as const;

function hasOneTimeItems(burnMonth: BurnMonth): boolean {
  return Number(burnMonth.one_time_outflow.amount) !== 0;
}

export function BurnPanel({ report }: { report: RunwayReport }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: profile } = useProfile();
  const update = useUpdateProfile();
  const [openMonth, setOpenMonth] = useState<string>();

  const months = report.burn_months;
  const requestedWindow = update.isPending
    ? update.variables.burn_window_months
    : undefined;
  const selectedWindow =
    requestedWindow ?? profile?.burn_window_months ?? BURN_WINDOWS[0];
  const isRecalculating = selectedWindow !== report.burn_window_months;
  const largestMagnitude = Math.max(
    ...months.map(month => Math.abs(Number(month.net_burn.amount))),
  );

  return (
    <Panel
      title={t('runway.burn.title')}
      action={
        <SegmentedControl
          label={t('runway.burn.window')}
          options={BURN_WINDOWS.map(value => ({
            value,
            label: t('runway.months', { months: value }),
          }))}
          value={selectedWindow}
          onChange={value =>
            update.mutate(
              { burn_window_months: value },
              { onError: showErrorToast },
            )
          }
          isDisabled={!isOnline}
        />
      }
      style={styles.panel}
    >
      <View
        aria-busy={isRecalculating}
        style={isRecalculating && styles.recalculating}
      >
        {months.map(burnMonth => (
          <BurnMonthRow
            key={burnMonth.month}
            burnMonth={burnMonth}
            currency={report.base_currency}
            largestMagnitude={largestMagnitude}
            onPress={() => setOpenMonth(burnMonth.month)}
          />
        ))}
      </View>
      {months.length < report.burn_window_months && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {t('runway.burn.shortWindow', { months: months.length })}
        </AppText>
      )}
      {months.some(hasOneTimeItems) && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {t('runway.burn.oneTimeNote')}
        </AppText>
      )}
      <BurnMonthSheet
        burnMonth={months.find(({ month }) => month === openMonth)}
        currency={report.base_currency}
        onClose={() => setOpenMonth(undefined)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: spacing.sm },
  recalculating: { opacity: 0.5 },
  note: { marginBottom: spacing.sm },
});
