import { ISO_DATE_FORMAT } from '@vencejo/core';
import moment from 'moment';
import { useNow } from './useNow';

/** The calendar date in the phone's time zone, `YYYY-MM-DD`. */
export function useToday(): string {
  return moment(useNow()).format(ISO_DATE_FORMAT);
}
