import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setDate } from 'date-fns/setDate';

const ISO_DATE = 'yyyy-MM-dd';

/** Returns the date `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return format(addDays(new Date(), dayOffset), ISO_DATE);
}

/** Returns `day` of the month that is `monthOffset` months from the current one. */
export function getDateInMonth(monthOffset: number, day: number): string {
  return format(setDate(addMonths(new Date(), monthOffset), day), ISO_DATE);
}
