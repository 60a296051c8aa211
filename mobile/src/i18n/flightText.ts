import { computeAreaM2, getFlightStart, getSiteTimeZone } from '@vencejo/core';
import type { Flight, FlightArea } from '@vencejo/core';
import { i18n } from './i18n';
import { appendTimeZone } from './siteTime';
import type { Formatter } from './format';

/** `instant` (the flight's start by default) as the clocks at the flight's site show it. */
export function describeSiteTime(
  flight: Flight,
  formatter: Formatter,
  instant = getFlightStart(flight),
): string {
  const timeZone = getSiteTimeZone(flight.geometry);
  return appendTimeZone(formatter.formatDateTime(instant, timeZone), instant, timeZone);
}

export function describeArea(area: FlightArea, formatter: Formatter): string {
  return area.type === 'Point'
    ? i18n.t('flights.circle', { radius: formatter.formatDistance(area.radiusM) })
    : i18n.t('flights.polygon', { area: formatter.formatArea(computeAreaM2(area)) });
}
