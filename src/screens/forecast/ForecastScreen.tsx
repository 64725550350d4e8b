import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForecast } from '../../api/forecast';
import { useRefresh } from '../../api/useRefresh';
import {
  HeaderFigure,
  HeaderFigureSkeleton,
  Panel,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { QueryView } from '../../components/query';
import { ReportNotices } from '../../components/reports';
import { useFormat } from '../../utils';
import { ForecastContent } from './components/ForecastContent';
import { ForecastUnavailable } from './components/ForecastUnavailable';

const SKELETON = (
  <Skeleton>
    <SkeletonRows count={2} />
    <Panel>
      <SkeletonBlock height={220} />
    </Panel>
    <SkeletonRows count={3} />
  </Skeleton>
);

export function ForecastScreen() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const query = useForecast();
  const { data } = query;

  const header = (
    <ScreenHeader title={t('forecast.title')} onBack={navigation.goBack}>
      {query.isLoading && <HeaderFigureSkeleton />}
      {data?.projection && (
        <HeaderFigure
          figure={formatMoney(
            data.projection.lowest_point.balance,
            data.base_currency,
            {
              precision: 'whole',
              isApproximate: data.is_approximate,
            },
          )}
          caption={t('forecast.lowestPoint', {
            date: formatDate(
              data.projection.lowest_point.date,
              'weekdayMonthDay',
            ),
          })}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} onRefresh={useRefresh(['forecast'])}>
      <QueryView query={query} skeleton={SKELETON}>
        {report => (
          <>
            <ReportNotices report={report} />
            {report.projection ? (
              <ForecastContent report={report} projection={report.projection} />
            ) : (
              <ForecastUnavailable report={report} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
