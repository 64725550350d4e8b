import { useBankRefresh } from '../../api/connections';
import { useHomeReport, type HomeReport } from '../../api/reports';
import { Screen } from '../../components';
import { MergeNotices } from '../../components/banking/MergeNotices';
import { ReconnectBanners } from '../../components/banking/ReconnectBanners';
import { ForecastEntry } from '../../components/forecast/ForecastEntry';
import { LowCashWarning } from '../../components/forecast/LowCashWarning';
import { QueryView } from '../../components/query';
import { ReportNotices } from '../../components/reports';
import { AddAccountPanel } from './components/AddAccountPanel';
import { HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { MetricGrid } from './components/MetricGrid';
import { PendingTotals } from './components/PendingTotals';
import { TopCategories } from './components/TopCategories';

function HomeContent({ report }: { report: HomeReport }) {
  if (report.runway.status === 'no_accounts') {
    return (
      <>
        <AddAccountPanel />
        <MetricGrid report={report} />
      </>
    );
  }
  return (
    <>
      <LowCashWarning />
      <ReportNotices report={report} />
      <MetricGrid report={report} />
      <TopCategories report={report} />
      <PendingTotals report={report} />
      <ForecastEntry />
    </>
  );
}

export function HomeScreen() {
  const query = useHomeReport();
  const refreshBanks = useBankRefresh();

  return (
    <Screen
      scroll="all"
      header={<HomeHeader report={query.data} isLoading={query.isLoading} />}
      onRefresh={refreshBanks}
    >
      <ReconnectBanners />
      <MergeNotices />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {report => <HomeContent report={report} />}
      </QueryView>
    </Screen>
  );
}
