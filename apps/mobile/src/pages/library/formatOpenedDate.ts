import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** `Today`, `Yesterday`, `4 Jan` or `28 Dec 2026`. */
export function formatOpenedDate(timestamp: number): string {
  if (isToday(timestamp)) return 'Today';
  if (isYesterday(timestamp)) return 'Yesterday';
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}
