import { useTranslation } from 'react-i18next';

import type { UpcomingItem } from '../../../api/forecast';
import { AppText, Banner, Panel } from '../../../components';
import { useFormat } from '../../../utils';
import { UpcomingItemRow } from './UpcomingItemRow';

interface Props {
  bill: UpcomingItem;
  currency: string;
}

export function LargestBillCard({ bill, currency }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isCovered = Number(bill.balance_after) >= 0;
  const amount = formatMoney(bill.balance_after, currency, {
    precision: 'whole',
    sign: 'never',
  });
  return (
    <Panel>
      <AppText role="heading" variant="secondaryStrong" color="textSecondary">
        {t('forecast.largestBill.title')}
      </AppText>
      <UpcomingItemRow item={bill} currency={currency} hasBalance={false} />
      <Banner
        tone={isCovered ? 'positive' : 'negative'}
        message={
          isCovered
            ? t('forecast.largestBill.covered', { amount })
            : t('forecast.largestBill.short', { amount })
        }
      />
    </Panel>
  );
}
