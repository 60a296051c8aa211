import { isApplyingHit } from '../airspace';
import type { LayerId } from '../airspace';
import { getFlightObligations, isExemptFromUrbanNotice } from '../briefing';
import type { ChecklistPhase, ClassMark, Drone, Flight, FlightCategory, ZoneHit } from '../records';
import type { WeatherWarning } from '../weather';

export interface Operation extends Pick<Flight, 'category' | 'isUrban'> {
  drone: Drone | undefined;
  isNight: boolean;
  hits: readonly ZoneHit[];
  warnings: readonly Pick<WeatherWarning, 'kind' | 'level'>[];
}

type Condition = (operation: Operation) => boolean;

const REMOTE_ID_CLASSES: readonly ClassMark[] = ['C1', 'C2', 'C3', 'C5', 'C6'];

function matchCategory(category: FlightCategory): Condition {
  return operation => operation.category === category;
}

function matchLayers(...layers: LayerId[]): Condition {
  return ({ hits }) => hits.some(hit => layers.includes(hit.layer) && isApplyingHit(hit));
}

function matchWarnings(...kinds: WeatherWarning['kind'][]): Condition {
  return ({ warnings }) =>
    warnings.some(({ kind, level }) => kinds.includes(kind) && level !== 'unknown');
}

const isAlwaysNeeded: Condition = () => true;
const isNight: Condition = operation => operation.isNight;
const isUrban: Condition = operation => operation.isUrban === true;
const needsUrbanNotice: Condition = operation =>
  isUrban(operation) && !isExemptFromUrbanNotice(operation.drone, operation.category);
const needsInsurance: Condition = ({ drone, category }) =>
  getFlightObligations(drone, category).insurance;
const needsRemoteId: Condition = ({ drone, category }) =>
  category === 'specific' || REMOTE_ID_CLASSES.includes(drone?.classMark ?? 'none');

/** Each phase's items, in order, with the condition under which an operation needs them. */
const CATALOGUE = {
  planning: {
    officialSources: isAlwaysNeeded,
    forecast: isAlwaysNeeded,
    documents: isAlwaysNeeded,
    avoidCrowds: matchCategory('open-A1'),
    a2Eligibility: matchCategory('open-A2'),
    a3Clearance: matchCategory('open-A3'),
    authorisation: matchCategory('specific'),
    emergencyPlan: matchCategory('specific'),
    insurance: needsInsurance,
    nightEquipment: isNight,
    urbanNotice: needsUrbanNotice,
    buildingWaivers: isUrban,
    zoneAuthorisation: matchLayers('geozones'),
    airTrafficCoordination: matchLayers('controlled'),
    airfieldCoordination: matchLayers('airfields'),
    notamConditions: matchLayers('notams'),
    infrastructurePermission: matchLayers('infrastructure'),
    natureRules: matchLayers('nature'),
    photographyPermit: matchLayers('photography'),
    weatherAlternative: matchWarnings(
      'wind',
      'gusts',
      'precipitation',
      'temperature',
      'kp',
      'visibility',
      'thunderstorm',
    ),
  },
  preflight: {
    fitness: isAlwaysNeeded,
    zonesRechecked: isAlwaysNeeded,
    surroundings: isAlwaysNeeded,
    airframe: isAlwaysNeeded,
    systems: isAlwaysNeeded,
    remoteId: needsRemoteId,
    a2Distances: matchCategory('open-A2'),
    a3Bystanders: matchCategory('open-A3'),
    groundSecured: matchCategory('specific'),
    crewBriefed: matchCategory('specific'),
    containment: matchCategory('specific'),
    nightLight: isNight,
    notifiedSlot: needsUrbanNotice,
    clearance: matchLayers('controlled', 'airfields'),
    windMeasured: matchWarnings('wind', 'gusts'),
    skyAssessed: matchWarnings('precipitation', 'visibility', 'thunderstorm'),
    batteryTemperature: matchWarnings('temperature'),
    satelliteFix: matchWarnings('kp'),
  },
  postflight: {
    inspection: isAlwaysNeeded,
    batteriesStored: isAlwaysNeeded,
    occurrences: isAlwaysNeeded,
    debrief: matchCategory('specific'),
    coordinationClosed: matchLayers('controlled', 'airfields'),
    receiptKept: needsUrbanNotice,
  },
} satisfies Record<ChecklistPhase, Record<string, Condition>>;

export type ChecklistCode = {
  [Phase in ChecklistPhase]: keyof (typeof CATALOGUE)[Phase];
}[ChecklistPhase];

export function selectChecklistCodes(phase: ChecklistPhase, operation: Operation): ChecklistCode[] {
  return Object.entries(CATALOGUE[phase])
    .filter(([, isNeeded]) => isNeeded(operation))
    .map(([code]) => code as ChecklistCode);
}
