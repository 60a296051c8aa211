import { getDroneRequirements } from '../fleet';
import type { DroneRequirementCode } from '../fleet';
import type { Drone, FlightCategory } from '../records';

/** What the law asks of this drone in this category. With no drone, the category alone decides. */
export function getFlightObligations(
  drone: Drone | undefined,
  category: FlightCategory,
): Record<DroneRequirementCode, boolean> {
  const droneCodes = drone ? getDroneRequirements(drone).map(requirement => requirement.code) : [];
  return {
    operatorRegistration: category === 'specific' || droneCodes.includes('operatorRegistration'),
    trainingA1A3: category !== 'open-A1' || droneCodes.includes('trainingA1A3'),
    certificateA2: category === 'open-A2',
    // Real Decreto 517/2024, article 8.
    insurance:
      category === 'open-A2' || category === 'specific' || droneCodes.includes('insurance'),
  };
}

/** Only operators who must register have to notify (Real Decreto 517/2024, article 40.3.a). */
export function isExemptFromUrbanNotice(
  drone: Drone | undefined,
  category: FlightCategory,
): boolean {
  return drone !== undefined && !getFlightObligations(drone, category).operatorRegistration;
}
