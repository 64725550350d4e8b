import type { ComponentProps } from 'react';

import type { Total } from '../../api/reports';
import { AmountText } from '../ui/AmountText';

interface Props extends Omit<
  ComponentProps<typeof AmountText>,
  'amount' | 'isApproximate'
> {
  total: Total;
}

/** A report's total, in whole units by default, and marked when it is approximate. */
export function TotalText({
  total,
  precision = 'whole',
  ...amountProps
}: Props) {
  return (
    <AmountText
      {...amountProps}
      amount={total.amount}
      isApproximate={total.is_approximate}
      precision={precision}
    />
  );
}
