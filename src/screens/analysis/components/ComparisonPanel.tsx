import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AnalysisReport } from '../../../api/reports';
import { Banner, Panel, SegmentedControl } from '../../../components';
import { spacing } from '../../../theme';
import { useFormat } from '../../../utils';
import type { Flow } from '../changeFormat';
import { FlowComparison } from './FlowComparison';
import { RestaurantCostRatios } from './RestaurantCostRatios';

export type ComparisonView = Flow | 'costs';

interface Props {
  report: AnalysisReport;
  view: ComparisonView;
  onViewChange: (view: ComparisonView) => void;
}

export function ComparisonPanel({ report, view, onViewChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const costs = report.restaurant_costs;
  const views: ComparisonView[] = costs
    ? ['spend', 'income', 'costs']
    : ['spend', 'income'];
  const flow = view === 'income' ? 'income' : 'spend';
  const showsCosts = costs !== null && view === 'costs';

  const monthNotes = [report.first_month, report.second_month].flatMap(
    ({ month, status }) =>
      status === 'complete'
        ? []
        : t(`analysis.monthNotes.${status}`, {
            month: formatDate(month, 'yearMonth'),
          }),
  );

  return (
    <>
      {monthNotes.length > 0 && (
        <Banner tone="neutral" message={[...new Set(monthNotes)].join('\n')} />
      )}
      <Panel style={styles.panel}>
        <SegmentedControl
          label={t('analysis.views.label')}
          options={views.map(value => ({
            value,
            label: t(`analysis.views.${value}`),
          }))}
          value={showsCosts ? 'costs' : flow}
          onChange={onViewChange}
        />
        {showsCosts ? (
          <RestaurantCostRatios report={report} costs={costs} />
        ) : (
          <FlowComparison report={report} flow={flow} />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
