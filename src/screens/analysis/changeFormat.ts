import Big from 'big.js';

import type { ColorName } from '../../theme';

export type Flow = 'spend' | 'income';

export function convertPercentToRatio(percent: string | number): string {
  return new Big(percent).div(100).toFixed();
}

/** Red marks an adverse change: more spend or less income. */
export function getChangeColor(change: string, flow: Flow): ColorName {
  if (Number(change) === 0) {
    return 'textSecondary';
  }
  const isIncrease = Number(change) > 0;
  return isIncrease === (flow === 'spend') ? 'negative' : 'primary';
}
