import { useTranslation } from 'react-i18next';

import type { UpcomingItem } from '../../../api/forecast';
import { useFormat } from '../../../utils';
import { ItemRow } from './ItemRow';

interface Props {
  item: UpcomingItem;
  currency: string;
  hasBalance?: boolean;
}

function getIcon({ kind, amount }: UpcomingItem) {
  if (kind === 'recurring') {
    return Number(amount) > 0 ? 'income' : 'bill';
  }
  return kind === 'card_payment' ? 'card' : 'pending';
}

export function UpcomingItemRow({ item, currency, hasBalance = true }: Props) {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney } = useFormat();
  const date = formatDayHeading(item.expected_date);
  const dateLabel = item.is_overdue
    ? t('forecast.upcoming.overdue', { date })
    : date;
  const balance = formatMoney(item.balance_after, currency, {
    precision: 'whole',
  });
  return (
    <ItemRow
      icon={getIcon(item)}
      name={
        item.kind === 'card_payment'
          ? t('forecast.upcoming.cardPayment', { name: item.name })
          : item.name
      }
      subtitle={
        item.kind === 'pending' ? t('forecast.upcoming.pending') : dateLabel
      }
      amount={item.amount}
      currency={currency}
      precision="whole"
      caption={
        hasBalance
          ? t('forecast.upcoming.balanceAfter', { amount: balance })
          : undefined
      }
      captionColor={Number(item.balance_after) < 0 ? 'negative' : undefined}
    />
  );
}
