import type { ClassMark, Drone, FlightCategory } from '../records';

type ClassifiedDrone = Pick<Drone, 'classMark' | 'massGrams'>;

export const LIGHT_DRONE_LIMIT_GRAMS = 250;
const OPEN_CATEGORY_LIMIT_GRAMS = 25_000;

/** Exclusive upper bounds of the take-off mass, from Regulation (EU) 2019/945. */
export const CLASS_MASS_LIMITS_GRAMS: Record<ClassMark, number> = {
  C0: LIGHT_DRONE_LIMIT_GRAMS,
  C1: 900,
  C2: 4000,
  C3: OPEN_CATEGORY_LIMIT_GRAMS,
  C4: OPEN_CATEGORY_LIMIT_GRAMS,
  C5: OPEN_CATEGORY_LIMIT_GRAMS,
  C6: OPEN_CATEGORY_LIMIT_GRAMS,
  none: Infinity,
};

export function isMassPlausibleForClass({ classMark, massGrams }: ClassifiedDrone): boolean {
  return massGrams < CLASS_MASS_LIMITS_GRAMS[classMark];
}

/** A drone that is too heavy for its class mark is treated as unmarked. */
export function canClassFlyCategory(drone: ClassifiedDrone, category: FlightCategory): boolean {
  const classMark = isMassPlausibleForClass(drone) ? drone.classMark : 'none';
  switch (category) {
    case 'open-A1':
      return classMark === 'none'
        ? drone.massGrams < LIGHT_DRONE_LIMIT_GRAMS
        : classMark === 'C0' || classMark === 'C1';
    case 'open-A2':
      return classMark === 'C2';
    case 'open-A3':
      // C5 and C6 are the classes of the Specific category's standard scenarios.
      return (
        drone.massGrams < OPEN_CATEGORY_LIMIT_GRAMS && classMark !== 'C5' && classMark !== 'C6'
      );
    case 'specific':
      return true;
  }
}
