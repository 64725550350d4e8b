import { useTranslation } from 'react-i18next';

import type { Comparison } from '../../../api/reports';
import { AppText } from '../../../components';
import { useFormat } from '../../../utils';
import {
  convertPercentToRatio,
  getChangeColor,
  type Flow,
} from '../changeFormat';

interface Props {
  comparison: Comparison;
  flow: Flow;
  currency: string;
}

export function ChangeText({ comparison, flow, currency }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const { difference, percent_change: percentChange } = comparison;

  const amount = formatMoney(difference, currency, {
    precision: 'whole',
    sign: 'always',
  });
  const percent =
    percentChange === null
      ? t('analysis.new')
      : formatPercent(convertPercentToRatio(percentChange), { sign: 'always' });

  return (
    <AppText
      isTabular
      variant="secondaryStrong"
      color={getChangeColor(difference, flow)}
    >
      {Number(difference) === 0
        ? t('analysis.noChange')
        : `${amount} · ${percent}`}
    </AppText>
  );
}
