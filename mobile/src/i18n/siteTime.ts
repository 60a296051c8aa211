import { CANARY_TIME_ZONE, getUtcOffsetMinutes } from '@vencejo/core';
import { i18n } from './i18n';

/** The name of `timeZone` if its clocks differ from the phone's at `instant`. */
export function describeTimeZoneDifference(
  instant: string | number,
  timeZone: string,
): string | undefined {
  if (getUtcOffsetMinutes(instant, timeZone) === -new Date(instant).getTimezoneOffset())
    return undefined;
  return i18n.t(timeZone === CANARY_TIME_ZONE ? 'common.canaryTime' : 'common.mainlandTime');
}

/** Appends the name of `timeZone` to `timeText` when it differs from the phone's. */
export function appendTimeZone(
  timeText: string,
  instant: string | number,
  timeZone: string,
): string {
  const zoneName = describeTimeZoneDifference(instant, timeZone);
  return zoneName ? `${timeText} (${zoneName})` : timeText;
}
