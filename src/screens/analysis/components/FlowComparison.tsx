import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnalysisReport, Comparison, Total } from '../../../api/reports';
import type { TransactionFilters } from '../../../app/navigation/types';
import {
  AppText,
  Divider,
  FittedText,
  IconCircle,
  OptionSheet,
  TapTarget,
} from '../../../components';
import {
  getCategoryFilter,
  useOpenTransactions,
} from '../../../components/reports';
import { palette, spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import type { Flow } from '../changeFormat';
import { CategoryComparisonRow } from './CategoryComparisonRow';
import { ChangeText } from './ChangeText';

interface Props {
  report: AnalysisReport;
  flow: Flow;
}

/** A pressed row, whose transactions open once the owner picks one of the two months. */
interface SelectedRow {
  title: string;
  comparison: Comparison;
  filters: TransactionFilters;
}

const SIDES = ['first', 'second'] as const;

export function FlowComparison({ report, flow }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, getCategoryName } = useFormat();
  const openTransactions = useOpenTransactions();
  const [selectedRow, setSelectedRow] = useState<SelectedRow>();

  const currency = report.base_currency;
  const { total, categories } = report[flow];
  const months = {
    first: report.first_month.month,
    second: report.second_month.month,
  };
  const totalLabel = t(`analysis.total.${flow}`);
  const largestAmount = Math.max(
    ...categories.flatMap(({ comparison }) =>
      SIDES.map(side => Number(comparison[side].amount)),
    ),
  );

  const formatTotal = (
    { amount, is_approximate: isApproximate }: Total,
    precision: 'whole' | 'exact',
  ) => formatMoney(amount, currency, { precision, isApproximate });

  return (
    <>
      <TapTarget
        onPress={() =>
          setSelectedRow({ title: totalLabel, comparison: total, filters: {} })
        }
        style={styles.total}
      >
        <View style={styles.totalHeading}>
          <AppText variant="secondary" color="textSecondary">
            {totalLabel}
          </AppText>
          <ChangeText comparison={total} flow={flow} currency={currency} />
        </View>
        <FittedText isTabular variant="section">
          {SIDES.map(side => formatTotal(total[side], 'whole')).join(' → ')}
        </FittedText>
      </TapTarget>
      {categories.length === 0 && (
        <AppText color="textSecondary" style={styles.empty}>
          {t(`analysis.noRows.${flow}`)}
        </AppText>
      )}
      {categories.map(({ category, comparison }) => (
        <Fragment key={category?.id ?? 'uncategorized'}>
          <Divider />
          <CategoryComparisonRow
            category={category}
            comparison={comparison}
            flow={flow}
            currency={currency}
            months={months}
            largestAmount={largestAmount}
            onPress={() =>
              setSelectedRow({
                title: getCategoryName(category),
                comparison,
                filters: getCategoryFilter(category),
              })
            }
          />
        </Fragment>
      ))}
      <OptionSheet
        isOpen={selectedRow !== undefined}
        onClose={() => setSelectedRow(undefined)}
        title={selectedRow?.title ?? ''}
        options={SIDES.map(side => ({
          value: side,
          label: t('analysis.openTransactions', {
            month: formatDate(months[side], 'yearMonth'),
          }),
          description:
            selectedRow && formatTotal(selectedRow.comparison[side], 'exact'),
          leading: <IconCircle icon="calendar" color={palette.blue} />,
        }))}
        onSelect={side =>
          openTransactions({
            month: months[side],
            flow,
            ...selectedRow?.filters,
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.md },
  totalHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  empty: { paddingBottom: spacing.md },
});
