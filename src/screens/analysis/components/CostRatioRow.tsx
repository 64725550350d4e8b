import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CostRatio } from '../../../api/reports';
import { AppText, ListRow } from '../../../components';
import { useFormat } from '../../../utils';
import { convertPercentToRatio, getChangeColor } from '../changeFormat';

interface Props {
  icon: ReactNode;
  label: string;
  ratio: CostRatio;
  firstMonth: string;
  secondMonth: string;
}

export function CostRatioRow({
  icon,
  label,
  ratio,
  firstMonth,
  secondMonth,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent } = useFormat();

  function formatMonthPercent(month: string, percent: string | null): string {
    const value =
      percent === null
        ? t('analysis.costs.noSales')
        : formatPercent(convertPercentToRatio(percent), { fractionDigits: 1 });
    return `${formatDate(month, 'shortMonth')} ${value}`;
  }

  return (
    <ListRow
      leading={icon}
      title={label}
      subtitle={formatMonthPercent(firstMonth, ratio.first_percent)}
      trailing={
        <View style={styles.figures}>
          <AppText isTabular variant="bodyStrong">
            {formatMonthPercent(secondMonth, ratio.second_percent)}
          </AppText>
          {ratio.change !== null && (
            <AppText
              isTabular
              variant="secondaryStrong"
              color={getChangeColor(Number(ratio.change).toFixed(1), 'spend')}
            >
              {t('analysis.costs.points', {
                points: formatNumber(ratio.change, {
                  fractionDigits: 1,
                  sign: 'always',
                }),
              })}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
