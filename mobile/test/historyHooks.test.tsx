import { act, render, screen } from '@testing-library/react-native';
import { userSchema } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { Suspense } from 'react';
import { Text, View } from 'react-native';
import { buildFlightFields } from '../../core/test/support/records';
import { ActiveAccountContext } from '../src/session';
import type { ActiveAccount } from '../src/session/SessionManager';
import { useFlightChecklistRuns, useRecord, useRecords, useUnfinishedFlights } from '../src/store';
import { createEntry } from '../src/store/entry';
import { RecordStore } from '../src/store/RecordStore';
import { createMemoryDevice } from './support/memoryDevice';

const FLIGHT_ID = randomUUID();
const user = userSchema.parse({
  id: randomUUID(),
  email: 'ana@example.test',
  plan: 'free',
  teamId: null,
  role: null,
  createdAt: new Date().toISOString(),
});

/** Opens a store whose only flight is in the history, which stays unread until `releaseHistory`. */
async function openStoreWithHistory() {
  const device = createMemoryDevice();
  const server = {
    entity: 'flight' as const,
    id: FLIGHT_ID,
    ownerId: user.id,
    revision: randomUUID(),
    updatedAt: user.createdAt,
    deleted: false,
    fields: buildFlightFields({ title: 'Roof', status: 'cancelled' }),
  };
  const earlierStore = await RecordStore.open(device, user);
  await earlierStore.write(() => ({ entries: [{ ...createEntry('flight', FLIGHT_ID), server }] }));

  const keys = await device.storage.getAllKeys();
  let releaseHistory!: () => void;
  const pendingKeys = new Promise<string[]>(resolve => (releaseHistory = () => resolve(keys)));
  device.storage.getAllKeys = () => pendingKeys;
  return { store: await RecordStore.open(device, user), releaseHistory };
}

async function renderResult(useResult: () => unknown) {
  const { store, releaseHistory } = await openStoreWithHistory();
  function Result() {
    return <Text>{`Result: ${useResult()}`}</Text>;
  }
  render(
    <ActiveAccountContext value={{ store } as ActiveAccount}>
      <Suspense fallback={<Text>Loading</Text>}>
        <Result />
      </Suspense>
    </ActiveAccountContext>,
    { wrapper: View },
  );
  return releaseHistory;
}

const useFlightCount = () => useRecords('flight').length;
const useFlightTitle = () => useRecord('flight', FLIGHT_ID)?.title;
const useMissingFlight = () => useRecord('flight', 'missing');
const useRunCount = () => useFlightChecklistRuns(FLIGHT_ID).length;
const useUnfinishedCount = () => useUnfinishedFlights().length;

test.each([
  ['the list of flights', useFlightCount, '1'],
  ['a finished flight', useFlightTitle, 'Roof'],
  ['a missing flight', useMissingFlight, 'undefined'],
  ["a finished flight's checklists", useRunCount, '0'],
])('reading %s suspends until the history is loaded', async (_name, useResult, expected) => {
  const releaseHistory = await renderResult(useResult);
  expect(screen.queryByText(/Result/)).toBeNull();
  await act(async () => releaseHistory());
  expect(await screen.findByText(`Result: ${expected}`)).toBeTruthy();
});

test('reading the unfinished flights does not suspend', async () => {
  await renderResult(useUnfinishedCount);
  expect(screen.getByText('Result: 0')).toBeTruthy();
});
