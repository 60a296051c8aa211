import { getDefaultCategory, getDroneName, getMaxHeightM, MAX_NAME_LENGTH } from '@vencejo/core';
import type { Drone, Flight } from '@vencejo/core';
import { useTranslation } from 'react-i18next';
import { useProfile, useRecordStore } from './hooks';
import type { RecordStore } from './RecordStore';

export type DraftPlan = Pick<
  Flight,
  | 'geometry'
  | 'maxHeightM'
  | 'plannedStart'
  | 'durationMin'
  | 'zoneHits'
  | 'airspaceSnapshot'
  | 'site'
>;

interface DraftOptions {
  placeName?: string;
  /** An earlier flight that is being planned again. */
  template?: Flight;
}

async function findLatestFlight(store: RecordStore): Promise<Flight | undefined> {
  await store.history.loadEntity('flight');
  let latest: Flight | undefined;
  for (const flight of store.listRecords('flight')) {
    const isCandidate = flight.pilotId === store.userId && flight.droneId !== null;
    if (isCandidate && (!latest || flight.plannedStart > latest.plannedStart)) latest = flight;
  }
  return latest;
}

function chooseDrone(store: RecordStore, precedent: Flight | undefined): Drone | undefined {
  const activeDrones = store.listRecords('drone').filter(drone => drone.status === 'active');
  return activeDrones.find(drone => drone.id === precedent?.droneId) ?? activeDrones[0];
}

/** Returns a function that stores a plan as a draft, with defaults for the rest, and resolves to its id. */
export function useCreateDraftFlight(): (
  plan: DraftPlan,
  options: DraftOptions,
) => Promise<string> {
  const { t } = useTranslation();
  const store = useRecordStore();
  const profile = useProfile();

  return async (plan, { placeName, template }) => {
    const precedent = template ?? (await findLatestFlight(store));
    const drone = chooseDrone(store, precedent);
    const category =
      precedent && precedent.droneId === drone?.id ? precedent.category : getDefaultCategory(drone);
    const title =
      template?.title || placeName || plan.site?.municipality || t('flights.defaultTitle');
    return store.createRecord('flight', {
      ...plan,
      title: title.slice(0, MAX_NAME_LENGTH),
      purpose: template?.purpose,
      category: plan.maxHeightM > getMaxHeightM(category) ? 'specific' : category,
      pilotId: profile.id,
      pilotName: profile.name,
      droneId: drone?.id,
      droneName: drone && getDroneName(drone),
    });
  };
}
