import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForecast } from '../../api/forecast';
import { useFormat } from '../../utils';
import { Banner } from '../feedback/Banner';

/** Renders nothing unless the forecast goes below zero within 30 days. */
export function LowCashWarning() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const projection = useForecast().data?.projection;
  if (!projection?.has_low_cash_warning || !projection.first_negative_point) {
    return null;
  }
  return (
    <Banner
      tone="negative"
      message={t('forecast.belowZero', {
        date: formatDate(
          projection.first_negative_point.date,
          'weekdayMonthDay',
        ),
      })}
      action={{
        label: t('forecast.view'),
        onPress: () => navigation.navigate('Forecast'),
      }}
    />
  );
}
