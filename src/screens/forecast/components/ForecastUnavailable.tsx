import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ForecastReport } from '../../../api/forecast';
import { EmptyView } from '../../../components';

const ICONS = {
  no_accounts: 'wallet',
  not_enough_history: 'hourglass',
  out_of_date: 'refresh',
} as const;

/** Explains why the report has no projection. */
export function ForecastUnavailable({ report }: { report: ForecastReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = report;
  if (status === 'ready') {
    return null;
  }
  return (
    <EmptyView
      icon={ICONS[status]}
      title={t(`forecast.empty.${status}.title`)}
      message={t(`forecast.empty.${status}.message`, {
        weeks: report.min_history_weeks,
      })}
      action={{
        label: t('forecast.empty.action'),
        onPress: () => navigation.navigate('Accounts'),
      }}
    />
  );
}
