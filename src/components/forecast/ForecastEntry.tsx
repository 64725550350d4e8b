import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForecast } from '../../api/forecast';
import { palette } from '../../theme';
import { useFormat } from '../../utils';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { IconCircle } from '../ui/IconCircle';

/** A row that opens the forecast, with its lowest point once that has loaded. */
export function ForecastEntry() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const report = useForecast().data;
  if (report?.status === 'no_accounts') {
    return null;
  }
  const subtitle = report?.projection
    ? t('forecast.entry.lowestPoint', {
        amount: formatMoney(
          report.projection.lowest_point.balance,
          report.base_currency,
          {
            precision: 'whole',
            isApproximate: report.is_approximate,
          },
        ),
        date: formatDate(report.projection.lowest_point.date, 'monthDay'),
      })
    : t('forecast.entry.description');
  return (
    <RowGroup>
      <ListRow
        title={t('forecast.entry.title')}
        subtitle={subtitle}
        leading={<IconCircle icon="calendar" color={palette.cyan} />}
        onPress={() => navigation.navigate('Forecast')}
      />
    </RowGroup>
  );
}
