import type { Drone } from '../records';
import { LIGHT_DRONE_LIMIT_GRAMS } from './classRules';

const COMPULSORY_INSURANCE_GRAMS = 20_000;

export type DroneTraits = Pick<Drone, 'classMark' | 'massGrams' | 'hasCamera' | 'isToy'>;

export type DroneRequirementCode =
  'operatorRegistration' | 'trainingA1A3' | 'certificateA2' | 'insurance';

export type DroneRequirementReason =
  'massFrom250g' | 'camera' | 'classC1OrHigher' | 'classC2' | 'massFrom20kg';

export interface DroneRequirement {
  code: DroneRequirementCode;
  /** Each reason is sufficient by itself. */
  reasons: DroneRequirementReason[];
}

const REASON_PREDICATES: Record<DroneRequirementReason, (drone: DroneTraits) => boolean> = {
  massFrom250g: ({ massGrams }) => massGrams >= LIGHT_DRONE_LIMIT_GRAMS,
  camera: ({ hasCamera, classMark, isToy }) => hasCamera && !(classMark === 'C0' && isToy),
  classC1OrHigher: ({ classMark }) => classMark !== 'C0' && classMark !== 'none',
  classC2: ({ classMark }) => classMark === 'C2',
  massFrom20kg: ({ massGrams }) => massGrams >= COMPULSORY_INSURANCE_GRAMS,
};

const RULES: DroneRequirement[] = [
  { code: 'operatorRegistration', reasons: ['massFrom250g', 'camera'] },
  { code: 'trainingA1A3', reasons: ['massFrom250g', 'classC1OrHigher'] },
  { code: 'certificateA2', reasons: ['classC2'] },
  { code: 'insurance', reasons: ['massFrom20kg'] },
];

/** The requirements that follow from the drone alone. `certificateA2` applies to A2 flights only. */
export function getDroneRequirements(drone: DroneTraits): DroneRequirement[] {
  return RULES.map(({ code, reasons }) => ({
    code,
    reasons: reasons.filter(reason => REASON_PREDICATES[reason](drone)),
  })).filter(({ reasons }) => reasons.length > 0);
}
