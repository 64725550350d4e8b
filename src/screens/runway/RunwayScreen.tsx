import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBankRefresh } from '../../api/connections';
import { useRunwayReport, type RunwayReport } from '../../api/reports';
import { EmptyView, Screen } from '../../components';
import { ForecastEntry } from '../../components/forecast/ForecastEntry';
import { LowCashWarning } from '../../components/forecast/LowCashWarning';
import { QueryView } from '../../components/query';
import { ChartSkeleton, ReportNotices } from '../../components/reports';
import { BurnPanel } from './components/BurnPanel';
import { CashChartPanel } from './components/CashChartPanel';
import { RunwayHeader } from './components/RunwayHeader';
import { ShortHistoryView } from './components/ShortHistoryView';
import { UnusualTransactionPrompt } from './components/UnusualTransactionPrompt';
import { WhatIfPanel } from './components/WhatIfPanel';

function RunwayContent({ report }: { report: RunwayReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { burn, chart } = report;

  if (report.runway.status === 'no_accounts') {
    return (
      <EmptyView
        icon="trending-down"
        title={t('runway.noAccounts.title')}
        message={t('runway.noAccounts.message')}
        action={{
          label: t('home.empty.action'),
          onPress: () => navigation.navigate('Accounts'),
        }}
      />
    );
  }
  if (burn === null || chart === null) {
    return <ShortHistoryView report={report} />;
  }
  return (
    <>
      <UnusualTransactionPrompt transactions={report.unusual_transactions} />
      <CashChartPanel report={report} chart={chart} burn={burn} />
      <BurnPanel report={report} />
      <WhatIfPanel report={report} />
    </>
  );
}

export function RunwayScreen() {
  const query = useRunwayReport();
  const refreshBanks = useBankRefresh();

  return (
    <Screen
      header={<RunwayHeader report={query.data} isLoading={query.isLoading} />}
      onRefresh={refreshBanks}
    >
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {report => (
          <>
            <LowCashWarning />
            <ReportNotices report={report} />
            <RunwayContent report={report} />
            <ForecastEntry />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
