import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  REPORT_RESOURCES,
  useAnalysisReport,
  type AnalysisReport,
  type ComparedMonths,
} from '../../api/reports';
import { useRefresh } from '../../api/useRefresh';
import {
  EmptyView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { QueryView } from '../../components/query';
import { ChartSkeleton, ReportNotices } from '../../components/reports';
import {
  ComparisonPanel,
  type ComparisonView,
} from './components/ComparisonPanel';
import { MonthPickers } from './components/MonthPickers';
import { TrendPanel } from './components/TrendPanel';

interface ChosenComparisonProps {
  months: ComparedMonths;
  view: ComparisonView;
  onViewChange: (view: ComparisonView) => void;
}

function ChosenComparison({ months, ...panelProps }: ChosenComparisonProps) {
  return (
    <QueryView
      query={useAnalysisReport(months)}
      skeleton={
        <Skeleton>
          <SkeletonRows count={5} />
        </Skeleton>
      }
    >
      {report => <ComparisonPanel report={report} {...panelProps} />}
    </QueryView>
  );
}

/** `report` compares the default months. Its trend stays while other months load. */
function AnalysisContent({ report }: { report: AnalysisReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenMonths, setChosenMonths] = useState<ComparedMonths>();
  const [view, setView] = useState<ComparisonView>('spend');

  if (report.earliest_month === null) {
    return (
      <EmptyView
        icon="stats-chart"
        title={t('analysis.empty.title')}
        message={t('analysis.empty.message')}
        action={{
          label: t('home.empty.action'),
          onPress: () => navigation.navigate('Accounts'),
        }}
      />
    );
  }
  const defaultMonths = {
    first_month: report.first_month.month,
    second_month: report.second_month.month,
  };
  const months = chosenMonths ?? defaultMonths;
  const isDefault =
    months.first_month === defaultMonths.first_month &&
    months.second_month === defaultMonths.second_month;

  return (
    <>
      <ReportNotices report={report} />
      {report.trend.length > 1 && (
        <TrendPanel trend={report.trend} currency={report.base_currency} />
      )}
      <MonthPickers
        months={months}
        minMonth={report.earliest_month}
        maxMonth={report.current_month}
        onChange={setChosenMonths}
      />
      {isDefault ? (
        <ComparisonPanel report={report} view={view} onViewChange={setView} />
      ) : (
        <ChosenComparison months={months} view={view} onViewChange={setView} />
      )}
    </>
  );
}

export function AnalysisScreen() {
  const { t } = useTranslation();
  const query = useAnalysisReport();
  const refreshReports = useRefresh(REPORT_RESOURCES);

  return (
    <Screen
      header={<ScreenHeader title={t('analysis.title')} />}
      onRefresh={refreshReports}
    >
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {report => <AnalysisContent report={report} />}
      </QueryView>
    </Screen>
  );
}
