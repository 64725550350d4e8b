import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SummaryStep } from '../../../api/statements';
import {
  AmountText,
  AppText,
  HeaderFigure,
  Panel,
  ScreenHeader,
} from '../../../components';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';

interface Props {
  summary: SummaryStep;
  currency: string;
  onBack: () => void;
}

export function SummaryHeader({ summary, currency, onBack }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { start_date: startDate, end_date: endDate } = summary;
  const count = summary.statement.row_count;
  const dates = [...new Set([startDate, endDate])].filter(day => day !== null);
  const totals = [
    { direction: 'in', amount: summary.money_in },
    { direction: 'out', amount: summary.money_out },
  ] as const;

  return (
    <ScreenHeader
      title={t('statements.summary.title')}
      onBack={onBack}
      overlappingCard={
        <Panel style={styles.totals}>
          {totals.map(({ direction, amount }) => (
            <View key={direction} accessible style={styles.total}>
              <AppText variant="secondary" color="textSecondary">
                {t(`statements.money.${direction}`)}
              </AppText>
              <AmountText
                isSigned
                variant="metric"
                amount={amount}
                currency={currency}
              />
            </View>
          ))}
        </Panel>
      }
    >
      <HeaderFigure
        figure={t('statements.part.rowCount', {
          count,
          total: formatNumber(count),
        })}
        caption={dates.map(day => formatDate(day)).join(' – ')}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.lg },
  total: { flex: 1 },
});
