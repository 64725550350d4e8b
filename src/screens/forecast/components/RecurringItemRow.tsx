import { useTranslation } from 'react-i18next';

import type { RecurringItem } from '../../../api/forecast';
import { Badge } from '../../../components';
import { useFormat } from '../../../utils';
import { ItemRow } from './ItemRow';

interface Props {
  item: RecurringItem;
  currency: string;
  onPress: () => void;
}

function getIcon(item: RecurringItem) {
  if (item.is_dismissed) {
    return 'dismissed';
  }
  if (Number(item.amount) > 0) {
    return 'income';
  }
  return item.is_on_card ? 'card' : 'bill';
}

export function RecurringItemRow({ item, currency, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const nextDateLabel = item.is_overdue
    ? t('forecast.recurring.overdue')
    : t('forecast.recurring.next', {
        date: formatDate(
          item.next_date,
          item.frequency === 'annual' ? 'date' : 'monthDay',
        ),
      });
  return (
    <ItemRow
      icon={getIcon(item)}
      name={item.name}
      subtitle={t(`forecast.recurring.frequency.${item.frequency}`)}
      amount={item.amount}
      currency={currency}
      caption={item.is_dismissed ? undefined : nextDateLabel}
      captionColor={item.is_overdue ? 'warning' : undefined}
      badge={
        item.previous_amount !== null && (
          <Badge
            tone="warning"
            label={t('forecast.recurring.priceRise', {
              amount: formatMoney(item.previous_amount, currency, {
                sign: 'never',
              }),
            })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
