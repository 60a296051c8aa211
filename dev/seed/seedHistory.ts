import {
  addDays,
  buildChecklistItems,
  CHECKLIST_PHASES,
  getDefaultCategory,
  getDroneName,
  getLocalDate,
  getSubmittedStatus,
  MADRID_TIME_ZONE,
  MS_PER_MINUTE,
  selectChecklistCodes,
  toInstant,
} from '@vencejo/core';
import type { Drone, Entity, EntityInput, EntityRecord, Flight, User } from '@vencejo/core';
import { i18n } from '../../mobile/src/i18n/i18n';
import type { SampleHistory } from './sampleData';
import { computeCheckFields } from './sampleFlight';
import type { SurveyedJob } from './sampleFlight';

export const HISTORY_DAYS = 120;
const CREDENTIAL_VALIDITY_DAYS = 5 * 365;
const START_TIMES = ['11:00', '10:15', '12:30', '15:45'];
const DURATIONS_MIN = [30, 20, 45, 25, 60];

export interface SeedScope {
  user: User;
  jobs: SurveyedJob[];
  addRecord<E extends Entity>(entity: E, input: EntityInput<E>): Promise<EntityRecord<E>>;
}

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function getRelativeDate(dayOffset: number): string {
  return addDays(getLocalDate(Date.now(), MADRID_TIME_ZONE), dayOffset);
}

function buildFlight(
  { user, jobs }: SeedScope,
  drone: Drone,
  index: number,
  dayOffset: number,
): EntityInput<'flight'> {
  const job = pickCyclically(jobs, index);
  const { title, purpose, geometry, maxHeightM } = job;
  const plannedStart = toInstant(
    getRelativeDate(dayOffset),
    pickCyclically(START_TIMES, index),
    MADRID_TIME_ZONE,
  );
  const durationMin = pickCyclically(DURATIONS_MIN, index);
  return {
    ...computeCheckFields(job, plannedStart, durationMin),
    title,
    purpose,
    geometry,
    maxHeightM,
    plannedStart,
    durationMin,
    category: getDefaultCategory(drone),
    droneId: drone.id,
    droneName: getDroneName(drone),
    pilotId: user.id,
    pilotName: user.name,
    teamId: user.teamId,
    briefingSnapshot: { drone: [], paperwork: [] },
    status: getSubmittedStatus(user),
    planVersion: user.role === 'pilot' ? 1 : 0,
  };
}

async function addFlownFlight(
  scope: SeedScope,
  drone: Drone,
  index: number,
  dayOffset: number,
): Promise<Flight> {
  const plan = buildFlight(scope, drone, index, dayOffset);
  const flownMinutes = plan.durationMin - (index % 7);
  const actualEnd = new Date(
    Date.parse(plan.plannedStart) + flownMinutes * MS_PER_MINUTE,
  ).toISOString();
  const flight = await scope.addRecord('flight', {
    ...plan,
    status: 'completed',
    actualStart: plan.plannedStart,
    actualEnd,
    batteries: Math.ceil(flownMinutes / 25),
  });

  const t = i18n.getFixedT(scope.user.language);
  const operation = { ...flight, drone, isNight: false, hits: flight.zoneHits, warnings: [] };
  for (const phase of CHECKLIST_PHASES) {
    const items = buildChecklistItems(selectChecklistCodes(phase, operation), undefined, code =>
      t(`checklists.items.${code}`),
    );
    await scope.addRecord('checklistRun', {
      flightId: flight.id,
      phase,
      items: items.map(item => ({ ...item, checked: true })),
      completedAt: phase === 'postflight' ? actualEnd : plan.plannedStart,
    });
  }
  return flight;
}

async function addMaintenance({ addRecord }: SeedScope, { id: droneId }: Drone): Promise<void> {
  await addRecord('maintenanceLog', {
    droneId,
    date: getRelativeDate(-75),
    kind: 'inspection',
    notes: 'Motors, arms and gimbal checked.',
  });
  await addRecord('maintenanceLog', {
    droneId,
    date: getRelativeDate(-20),
    kind: 'firmware',
    notes: 'Aircraft and controller updated.',
  });
  await addRecord('maintenanceAction', {
    droneId,
    title: 'Replace propellers',
    dueDate: getRelativeDate(10),
  });
  await addRecord('maintenanceAction', {
    droneId,
    title: '50-hour inspection',
    dueFlightHours: 50,
  });
}

/** Adds a fleet, credentials, four months of flights with one incident, and the coming days' flights. */
export async function seedHistory(scope: SeedScope, history: SampleHistory): Promise<void> {
  const { user, addRecord } = scope;
  const drones: Drone[] = [];
  for (const drone of history.drones) {
    drones.push(
      await addRecord('drone', {
        ...drone,
        teamId: user.teamId,
        regNo: history.operatorRegNo,
        insuranceExpiry: getRelativeDate(200),
      }),
    );
  }
  await addMaintenance(scope, pickCyclically(drones, 0));

  for (const { type, daysUntilExpiry } of history.credentials) {
    await addRecord('credential', {
      type,
      number: `ESP-RP-${user.id.slice(-12)}`,
      issuer: 'AESA',
      issuedOn: getRelativeDate(daysUntilExpiry - CREDENTIAL_VALIDITY_DAYS),
      expiresOn: getRelativeDate(daysUntilExpiry),
    });
  }

  const flights: Flight[] = [];
  for (let index = 1; index <= history.flownCount; index++) {
    const dayOffset = -Math.round((index * HISTORY_DAYS) / history.flownCount);
    flights.push(
      await addFlownFlight(
        scope,
        pickCyclically(drones, index),
        index + history.upcomingCount,
        dayOffset,
      ),
    );
  }
  const incidentFlight = pickCyclically(flights, 3);
  await addRecord('incident', {
    date: getLocalDate(incidentFlight.plannedStart, MADRID_TIME_ZONE),
    type: 'lost_link',
    severity: 'low',
    description:
      'Control link lost for eight seconds behind a ridge. Return-to-home started and the link came back.',
    flightIds: [incidentFlight.id],
  });

  for (let index = 0; index < history.upcomingCount; index++) {
    await addRecord('flight', buildFlight(scope, pickCyclically(drones, index), index, index + 1));
  }
}
