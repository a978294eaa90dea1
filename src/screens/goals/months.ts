import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { convertToDate, formatDate } from '../../utils/dates';

export function isMonth(text: string | undefined): text is string {
  return /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(text ?? '');
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(convertToDate(addMonths(parseISO(month), monthCount)));
}

/** `January 2027` */
export function formatMonth(month: string): string {
  return formatDate(month, 'MMMM yyyy');
}
