import { useTranslation } from 'react-i18next';

import type { RunwayEstimate } from '../../api/reports';
import { useFormat } from '../../utils';

export function useRunwayText() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();

  function getRunwayHeadline(
    { status, months }: RunwayEstimate,
    isApproximate = false,
  ): string {
    if (status !== 'burning') {
      return t(`runway.headline.${status}`);
    }
    const amount = t('runway.months', {
      months: formatNumber(months ?? 0, { fractionDigits: 1 }),
    });
    return isApproximate ? t('common.format.approximate', { amount }) : amount;
  }

  function getRunwayCaption({
    status,
    months,
    zero_date: zeroDate,
  }: RunwayEstimate): string {
    if (status !== 'burning') {
      return t(`runway.caption.${status}`);
    }
    if (zeroDate === null) {
      return t('runway.caption.beyondCentury');
    }
    const date = formatDate(zeroDate);
    return Number(months) > 0
      ? t('runway.caption.until', { date })
      : t('runway.caption.exhausted', { date });
  }

  return { getRunwayHeadline, getRunwayCaption };
}
