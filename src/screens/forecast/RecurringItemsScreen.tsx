import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useRecurringItems,
  type RecurringItemsReport,
} from '../../api/forecast';
import { useRefresh } from '../../api/useRefresh';
import {
  EmptyView,
  HeaderFigure,
  HeaderFigureSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { QueryView } from '../../components/query';
import { ReportNotices } from '../../components/reports';
import { useFormat } from '../../utils';
import { RecurringItemList } from './components/RecurringItemList';

const SKELETON = (
  <Skeleton>
    <SkeletonRows count={7} />
  </Skeleton>
);

function MonthlyTotals({ report }: { report: RecurringItemsReport }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatTotal = (amount: string) =>
    formatMoney(amount, report.base_currency, {
      precision: 'whole',
      isApproximate: report.is_approximate,
    });
  return (
    <HeaderFigure
      figure={formatTotal(report.monthly_bills)}
      caption={
        Number(report.monthly_income) > 0
          ? t('forecast.recurring.monthlyBillsAndIncome', {
              income: formatTotal(report.monthly_income),
            })
          : t('forecast.recurring.monthlyBills')
      }
    />
  );
}

export function RecurringItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecurringItems();

  const header = (
    <ScreenHeader
      title={t('forecast.recurring.title')}
      onBack={navigation.goBack}
    >
      {query.isLoading && <HeaderFigureSkeleton />}
      {query.data && query.data.items.length > 0 && (
        <MonthlyTotals report={query.data} />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} onRefresh={useRefresh(['forecast'])}>
      <QueryView query={query} skeleton={SKELETON}>
        {report => (
          <>
            <ReportNotices report={report} />
            {report.items.length > 0 ? (
              <RecurringItemList report={report} />
            ) : (
              <EmptyView
                icon="repeat"
                title={t('forecast.recurring.empty.title')}
                message={t('forecast.recurring.empty.message')}
                action={{
                  label: t('forecast.empty.action'),
                  onPress: () => navigation.navigate('Accounts'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
