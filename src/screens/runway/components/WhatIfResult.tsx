import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RunwayReport } from '../../../api/reports';
import { AppText } from '../../../components';
import { useRunwayText } from '../../../components/reports';
import { createStyles, radius, spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  whatIf: NonNullable<RunwayReport['what_if']>;
}

export function WhatIfResult({ whatIf }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatShortDate } = useFormat();
  const { getRunwayHeadline } = useRunwayText();
  const { runway, shortfall_month: shortfallMonth } = whatIf;

  function getOutcome(): string {
    if (shortfallMonth) {
      return t('runway.whatIf.shortfall', {
        month: formatDate(shortfallMonth, 'yearMonth'),
      });
    }
    const headline = getRunwayHeadline(runway);
    return runway.zero_date
      ? `${headline} · ${formatShortDate(runway.zero_date)}`
      : headline;
  }

  return (
    <View accessible aria-live="polite" style={styles.result}>
      <AppText>{t('runway.whatIf.withPlan')}</AppText>
      <AppText
        variant="bodyStrong"
        color={shortfallMonth ? 'negative' : 'text'}
        style={styles.outcome}
      >
        {getOutcome()}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.planTint,
  },
  outcome: { flexShrink: 1 },
}));
