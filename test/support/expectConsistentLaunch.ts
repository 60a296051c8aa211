import { sumFlownMinutes } from '@vencejo/core';
import { expect } from 'vitest';
import { RecordStore } from '../../mobile/src/store/RecordStore';
import type { TestPhone } from './TestPhone';

/** What screens can read without the history. */
function readWorkingSet(store: RecordStore) {
  const flights = store.listUnfinishedFlights();
  return {
    flights: new Set(flights),
    runs: new Set(flights.flatMap(flight => store.listChecklistRuns(flight.id))),
    drones: new Set(store.listRecords('drone')),
    unsyncedIds: new Set(store.state.getState().unsyncedEntries.map(entry => entry.id)),
  };
}

function computeDroneTotals(store: RecordStore) {
  const flights = store.listRecords('flight').filter(flight => flight.droneId !== null);
  return Object.fromEntries(
    flights.map(({ droneId }) => {
      const droneFlights = flights.filter(flight => flight.droneId === droneId);
      return [
        droneId,
        { flightCount: droneFlights.length, flownMinutes: sumFlownMinutes(droneFlights) },
      ];
    }),
  );
}

/** Opens the phone's storage as a launch would, and checks that the history changes no result. */
export async function expectConsistentLaunch({ device, store: runningStore }: TestPhone) {
  const { user } = runningStore.state.getState().account;
  const store = await RecordStore.open(device, user);
  // A closed store does not repair the stored index.
  await store.close();
  const workingSet = readWorkingSet(store);
  const { droneTotals } = store.state.getState().startupIndex;
  await store.loadHistory();
  expect(workingSet).toEqual(readWorkingSet(store));
  expect(workingSet).toEqual(readWorkingSet(runningStore));
  expect(droneTotals).toEqual(computeDroneTotals(store));
}
