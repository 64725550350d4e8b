import { useTranslation } from 'react-i18next';

import type { HomeReport } from '../../../api/reports';
import { IconCircle, ListRow, RowGroup } from '../../../components';
import { TotalText, useOpenTransactions } from '../../../components/reports';
import { palette } from '../../../theme';

export function PendingTotals({ report }: { report: HomeReport }) {
  const { t } = useTranslation();
  const openTransactions = useOpenTransactions();
  const flows = (['spend', 'income'] as const).filter(
    flow => Number(report[`pending_${flow}`].amount) !== 0,
  );

  return (
    flows.length > 0 && (
      <RowGroup>
        {flows.map(flow => (
          <ListRow
            key={flow}
            leading={<IconCircle icon="hourglass" color={palette.gray} />}
            title={t(`home.pending.${flow}`)}
            subtitle={t('home.pending.caption')}
            trailing={
              <TotalText
                total={report[`pending_${flow}`]}
                currency={report.base_currency}
              />
            }
            hasChevron
            onPress={() =>
              openTransactions({ month: report.month, flow, pending: true })
            }
          />
        ))}
      </RowGroup>
    )
  );
}
