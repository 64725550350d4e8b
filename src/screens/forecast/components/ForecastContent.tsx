import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CashProjection, ForecastReport } from '../../../api/forecast';
import {
  AppText,
  Banner,
  IconCircle,
  ListRow,
  RowGroup,
} from '../../../components';
import { palette } from '../../../theme';
import { useFormat } from '../../../utils';
import { ForecastChartCard } from './ForecastChartCard';
import { LargestBillCard } from './LargestBillCard';
import { UpcomingList } from './UpcomingList';

interface Props {
  report: ForecastReport;
  projection: CashProjection;
}

export function ForecastContent({ report, projection }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const currency = report.base_currency;
  const { first_negative_point: negativePoint, largest_bill: bill } =
    projection;
  const counts = {
    total: report.recurring_item_count,
    dismissed: report.dismissed_item_count,
  };
  return (
    <>
      {negativePoint && (
        <Banner
          tone={projection.has_low_cash_warning ? 'negative' : 'warning'}
          message={t('forecast.belowZero', {
            date: formatDate(negativePoint.date, 'weekdayMonthDay'),
          })}
        />
      )}
      {bill && <LargestBillCard bill={bill} currency={currency} />}
      <ForecastChartCard report={report} projection={projection} />
      <RowGroup>
        <ListRow
          title={t('forecast.recurring.title')}
          subtitle={
            counts.dismissed > 0
              ? t('forecast.recurring.countWithDismissed', counts)
              : t('forecast.recurring.count', counts)
          }
          leading={<IconCircle icon="list" color={palette.cyan} size={36} />}
          onPress={() => navigation.navigate('RecurringItems')}
        />
      </RowGroup>
      <UpcomingList items={projection.upcoming_items} currency={currency} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('forecast.upcoming.explanation')}
      </AppText>
    </>
  );
}
