import {
  assistantExchangeSchema,
  getFlightCheckLevel,
  MS_PER_DAY,
  MS_PER_HOUR,
  toStoredHits,
} from '@vencejo/core';
import type { EntityInput, LonLat } from '@vencejo/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../../core/test/support/records';
import { SAMPLE_SITES } from '../../../dev/providers/enaire';
import { DEFAULT_PROVIDER_SWITCHES } from '../../../dev/providers/switches';
import { airspaceSources, airspaceZones } from '../../src/db/schema/airspace';
import { MESSAGES } from '../../src/features/assistant/messages';
import { startAirspaceHarness } from '../airspace/support';
import { buildDeletion, buildEdit, createRecord, postChanges } from '../support/syncRequests';
import { createTeamAccounts, setMembership } from '../support/teamAccounts';
import type { TestAccount } from '../support/testServer';
import { postQuestion } from './support';

const { server, standIns, checkSite, refreshAllSources } = await startAirspaceHarness();
let account: TestAccount;

beforeEach(async () => {
  Object.assign(standIns.switches, DEFAULT_PROVIDER_SWITCHES);
  account = await server.createAccount();
});

function buildCircle(coordinates: LonLat) {
  return { type: 'Point' as const, coordinates, radiusM: 100 };
}

async function askAboutFlight(overrides: Partial<EntityInput<'flight'>> = {}) {
  const flightId = await createRecord(account, 'flight', buildFlightFields(overrides));
  const { body } = await postQuestion(account, { text: 'Can I fly?', flightId }).expect(200);
  const { text, flightCheck } = assistantExchangeSchema.parse(body);
  return { text, check: flightCheck! };
}

describe('airspace', () => {
  beforeEach(refreshAllSources);

  test('a zone that the flight never stored is found in the mirror', async () => {
    const { text } = await askAboutFlight({
      geometry: buildCircle(SAMPLE_SITES.prohibited.position),
    });
    expect(text).toContain('Airspace: Prohibited. LEP900');
  });

  test('a site without zones is not a permission to fly', async () => {
    const { text } = await askAboutFlight();
    expect(text).toContain('Airspace: No published restriction found.');
    expect(text).toContain('This is not a permission to fly.');
  });

  test('stale NOTAMs make the check incomplete', async () => {
    server.clock.advanceBy(3 * MS_PER_HOUR);
    expect((await askAboutFlight()).text).toContain(
      'Check incomplete. Data missing or stale: NOTAMs.',
    );
  });

  test("a stored hit still applies when the server lacks its layer's data", async () => {
    const { position } = SAMPLE_SITES.prohibited;
    const zoneHits = toStoredHits((await checkSite(position)).hits);
    for (const table of [airspaceZones, airspaceSources]) await server.db.delete(table);
    const { check } = await askAboutFlight({ geometry: buildCircle(position), zoneHits });
    expect(check.airspace.verdict).toBe('prohibited');
  });

  test('a flight whose time has passed is never clear', async () => {
    const { text, check } = await askAboutFlight({
      plannedStart: new Date(Date.now() - MS_PER_DAY).toISOString(),
    });
    expect(getFlightCheckLevel(check, 'airspace')).toBe('unknown');
    expect(text).toContain(MESSAGES.en.bases.elapsed);
  });
});

describe('weather', () => {
  test('a storm gives wind and Kp warnings', async () => {
    standIns.switches.isStorm = true;
    expect((await askAboutFlight()).text).toMatch(
      /Warning: wind [\d.]+ m\/s \(limit 10 m\/s\).*Warning: Kp 5/,
    );
  });

  test('a copy that cannot be refreshed is reported as stale', async () => {
    await askAboutFlight();
    standIns.switches.isProviderDown = true;
    server.clock.advanceBy(MS_PER_HOUR);
    expect((await askAboutFlight()).text).toContain('Weather and Kp: The data is stale');
  });

  test('a flight beyond the forecast has no data', async () => {
    const { text } = await askAboutFlight({
      plannedStart: new Date(Date.now() + 10 * MS_PER_DAY).toISOString(),
    });
    expect(text).toContain('No data: wind');
  });
});

describe('findings', () => {
  test("paperwork is checked against the pilot's credentials", async () => {
    const droneId = await createRecord(
      account,
      'drone',
      buildDroneFields({ classMark: 'C2', massGrams: 950 }),
    );
    await createRecord(account, 'credential', buildCredentialFields());
    const { check } = await askAboutFlight({ droneId, category: 'open-A2', isUrban: false });
    expect(check.findings!.paperwork).toMatchObject([
      { code: 'operatorNumberMissing' },
      { code: 'certificateMissing', credentialType: 'A2' },
      { code: 'insuranceMissing' },
    ]);
  });

  test('overdue maintenance is named', async () => {
    const droneId = await createRecord(account, 'drone', buildDroneFields());
    await createRecord(account, 'maintenanceAction', {
      droneId,
      title: 'Replace propellers',
      dueDate: '2024-01-01',
    });
    expect((await askAboutFlight({ droneId })).text).toContain(
      'Maintenance overdue (Replace propellers)',
    );
  });
});

describe('access', () => {
  async function createTeamFlight() {
    const team = await createTeamAccounts(server);
    const droneId = await createRecord(team.pilot, 'drone', buildDroneFields());
    const briefingSnapshot = {
      drone: [],
      paperwork: [{ code: 'noticeRefused' as const, level: 'high' as const }],
    };
    const fields = buildFlightFields({ droneId, status: 'pending_approval', briefingSnapshot });
    return {
      ...team,
      briefingSnapshot,
      flightId: await createRecord(team.pilot, 'flight', fields),
    };
  }

  test("another account's flight is not found", async () => {
    const flightId = await createRecord(
      await server.createAccount(),
      'flight',
      buildFlightFields(),
    );
    expect((await postQuestion(account, { flightId })).body.error.code).toBe('flight_not_found');
  });

  test('a deleted flight is not found', async () => {
    const flightId = await createRecord(account, 'flight', buildFlightFields());
    await postChanges(account, buildDeletion('flight', flightId));
    expect((await postQuestion(account, { flightId })).status).toBe(404);
  });

  test("a team mate's flight is not found for a pilot", async () => {
    const { teamId, flightId } = await createTeamFlight();
    await setMembership(server, account, teamId, 'pilot');
    expect((await postQuestion(account, { flightId })).status).toBe(404);
  });

  test("the team's owner gets the findings recorded at submission", async () => {
    const { owner, flightId, briefingSnapshot } = await createTeamFlight();
    const { body } = await postQuestion(owner, { flightId });
    expect(body.flightCheck).toMatchObject({
      findings: briefingSnapshot,
      areFindingsRecorded: true,
    });
  });
});

test('a cancelled flight gets its stored results, not a new check', async () => {
  await refreshAllSources();
  const flightId = await createRecord(account, 'flight', buildFlightFields());
  await postChanges(
    account,
    buildEdit('flight', flightId, { status: 'cancelled' }, { status: 'draft' }),
  );
  expect((await postQuestion(account, { flightId })).body.flightCheck).toMatchObject({
    basis: 'recorded',
    airspace: { verdict: 'check_incomplete' },
    weather: null,
  });
});
