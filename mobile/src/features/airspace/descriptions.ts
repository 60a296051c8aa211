import { LAYER_IDS, listLayerGaps } from '@vencejo/core';
import type { LayerId, LayerStates, Verdict, ZoneHit, ZoneType } from '@vencejo/core';
import type { Formatter } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { appendTimeZone } from '../../i18n/siteTime';

/** A hit, or a zone that was looked up without a flight. */
export type ZoneSummary = Omit<ZoneHit, 'zoneId' | 'applies'> & Partial<Pick<ZoneHit, 'applies'>>;

const HOURS_PER_DAY = 24;
/** Royal Decree 517/2024, article 43, gives each of two coordination stages a month. */
const COORDINATED_ZONE_TYPES: readonly ZoneType[] = ['controlled', 'aerodrome', 'heliport'];

export function describeVerdict(verdict: Verdict, isUncertain = false): string {
  return i18n.t(`airspace.verdicts.${verdict}`, { context: isUncertain ? 'maybe' : undefined });
}

export function describeLayer(layer: LayerId): string {
  return i18n.t(`airspace.layers.${layer}`);
}

export function describeZoneName({
  name,
  identifier,
  type,
}: Pick<ZoneHit, 'name' | 'identifier' | 'type'>): string {
  const label = name && name !== identifier ? name : i18n.t(`airspace.types.${type}`);
  return label.includes(identifier) ? label : `${identifier} ${label}`;
}

/** One line on what the pilot must do to enter the zone. */
export function describeZoneAction({ type }: Pick<ZoneHit, 'type'>): string {
  return i18n.t(`airspace.actions.${type}`);
}

function describeUpperLimit(
  { upperText, upperM, upperReference = 'ground' }: ZoneSummary,
  formatter: Formatter,
): string | null {
  if (upperText) return upperText;
  return upperM
    ? i18n.t(`airspace.limits.${upperReference}`, { height: formatter.formatHeight(upperM) })
    : null;
}

function describeLowerLimit(zone: ZoneSummary, formatter: Formatter): string | null {
  const { lowerM, lowerReference = 'ground', upperM, upperReference, upperText } = zone;
  if (lowerM === null) return null;
  if (lowerM <= 0) return i18n.t('airspace.limits.surface');
  const height = formatter.formatHeight(lowerM);
  const sharesUpperReference = upperM && !upperText && upperReference === lowerReference;
  return sharesUpperReference ? height : i18n.t(`airspace.limits.${lowerReference}`, { height });
}

export function describeZoneLimits(zone: ZoneSummary, formatter: Formatter): string {
  const lower = describeLowerLimit(zone, formatter);
  const upper = describeUpperLimit(zone, formatter);
  if (lower && upper) return i18n.t('airspace.limits.range', { lower, upper });
  if (lower) return i18n.t('airspace.limits.from', { lower });
  return upper ? i18n.t('airspace.limits.upTo', { upper }) : i18n.t('airspace.limits.unstated');
}

export function describeLeadTime({ leadTimeHours, type }: ZoneSummary): string | null {
  if (!leadTimeHours)
    return COORDINATED_ZONE_TYPES.includes(type) ? i18n.t('airspace.leadTime.coordination') : null;
  return leadTimeHours < 3 * HOURS_PER_DAY
    ? i18n.t('airspace.leadTime.hours', { hours: Math.ceil(leadTimeHours) })
    : i18n.t('airspace.leadTime.days', { days: Math.ceil(leadTimeHours / HOURS_PER_DAY) });
}

export function describeValidity(
  { validFrom, validTo }: ZoneSummary,
  formatter: Formatter,
  timeZone: string,
): string | null {
  const knownInstant = validFrom ?? validTo;
  if (!knownInstant) return null;
  const from = validFrom ? formatter.formatDateTime(validFrom, timeZone) : '…';
  const to = validTo ? formatter.formatDateTime(validTo, timeZone) : i18n.t('airspace.noEndDate');
  return appendTimeZone(`${from} – ${to}`, knownInstant, timeZone);
}

/** A sentence for the layers that are missing, and one for those that are too old. */
export function describeLayerGaps(layers: LayerStates): string[] {
  return (['unavailable', 'stale'] as const).flatMap(status => {
    const gaps = listLayerGaps(layers).filter(
      layer => (layers[layer]?.status ?? 'unavailable') === status,
    );
    if (gaps.length === 0) return [];
    return gaps.length === LAYER_IDS.length
      ? i18n.t(`airspace.allLayers.${status}`)
      : i18n.t(`airspace.someLayers.${status}`, { layers: gaps.map(describeLayer).join(', ') });
  });
}
