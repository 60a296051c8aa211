import {
  hitDetailsSchema,
  MAX_HIT_ID_LENGTH,
  MAX_HIT_LIST_LENGTH,
  MAX_HIT_TEXT_LENGTH,
  MAX_STORED_HIT_COUNT,
} from '../records/zoneHit';
import type { ZoneHit } from '../records/zoneHit';
import { isApplyingHit } from './hits';
import type { LayerStates } from './zone';

const APPLYING_EXCERPT_LENGTH = 400;
const OTHER_EXCERPT_LENGTH = 100;

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text.trim();
  // A cut inside a surrogate pair would make the text unstorable.
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trim()}…`;
}

/** Omits empty details, and any that the schema refuses: zone data must never block a save. */
function pickStorableDetails(hit: ZoneHit): Partial<ZoneHit> {
  const entries = hitDetailsSchema.keyof().options.flatMap(key => {
    const value = hitDetailsSchema.shape[key].safeParse(hit[key]).data;
    const hasContent = Array.isArray(value) ? value.length > 0 : Boolean(value) || value === 0;
    return hasContent ? [[key, value]] : [];
  });
  return Object.fromEntries(entries);
}

function toStoredHit(hit: ZoneHit): ZoneHit {
  const { layer, zoneId, type, applies, lowerM, upperM } = hit;
  const isApplying = isApplyingHit(hit);
  const contacts = isApplying ? hit.contacts?.slice(0, MAX_HIT_LIST_LENGTH) : [];
  return {
    layer,
    zoneId,
    type,
    applies,
    lowerM,
    upperM,
    name: truncateText(hit.name, MAX_HIT_TEXT_LENGTH),
    identifier: truncateText(hit.identifier, MAX_HIT_ID_LENGTH),
    message: truncateText(hit.message, isApplying ? APPLYING_EXCERPT_LENGTH : OTHER_EXCERPT_LENGTH),
    ...pickStorableDetails({ ...hit, contacts }),
  };
}

/** The compact form that a flight stores. The official text is cut to an excerpt. */
export function toStoredHits(hits: readonly ZoneHit[]): ZoneHit[] {
  return hits.slice(0, MAX_STORED_HIT_COUNT).map(toStoredHit);
}

export interface HitChanges {
  /** Apply now, and did not before. */
  added: ZoneHit[];
  /** Applied before, and no longer do. */
  removed: ZoneHit[];
  /** Still apply, with a different shape, limits or text. */
  updated: ZoneHit[];
}

function mapApplyingHits(hits: readonly ZoneHit[]): Map<string, ZoneHit> {
  return new Map(hits.filter(isApplyingHit).map(hit => [hit.zoneId, hit]));
}

/** A zone counts as removed only if its layer in `currentLayers` is fresh. */
export function compareHits(
  storedHits: readonly ZoneHit[],
  currentHits: readonly ZoneHit[],
  currentLayers: LayerStates,
): HitChanges {
  const stored = mapApplyingHits(storedHits);
  const current = mapApplyingHits(currentHits);
  return {
    added: [...current.values()].filter(hit => !stored.has(hit.zoneId)),
    removed: [...stored.values()].filter(
      hit => !current.has(hit.zoneId) && currentLayers[hit.layer]?.status === 'fresh',
    ),
    updated: [...current.values()].filter(hit => {
      const storedRevision = stored.get(hit.zoneId)?.revision;
      return storedRevision !== undefined && storedRevision !== hit.revision;
    }),
  };
}
