import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { diffFields, mergeChange } from '../../src';
import type { ChecklistItem, Entity, Fields } from '../../src';

function mergeEdits(entity: Entity, base: Fields, serverEdit: Fields, clientEdit: Fields) {
  const diff = diffFields(entity, base, { ...base, ...clientEdit })!;
  return mergeChange({ ...base, ...serverEdit }, { entity, ...diff });
}

describe('checklist items', () => {
  type Answers = Record<string, Partial<ChecklistItem>>;
  const TICK = { checked: true };

  function buildRun(answers: Answers, completedAt: string | null = null) {
    const items = ['site', 'battery'].map(code => ({
      code,
      text: code,
      checked: false,
      note: null,
      ...answers[code],
    }));
    return { items, completedAt };
  }

  test.each<[string, Answers, Answers, Answers, Answers]>([
    [
      'ticks of different items',
      {},
      { site: TICK },
      { battery: TICK },
      { site: TICK, battery: TICK },
    ],
    [
      'a tick and a note',
      {},
      { site: TICK },
      { site: { note: 'B' } },
      { site: { ...TICK, note: 'B' } },
    ],
    ['an untick and a tick', { site: TICK }, {}, { site: TICK, battery: TICK }, { battery: TICK }],
    [
      'two wordings',
      {},
      { site: { text: 'Zona' } },
      { site: { text: 'Site', ...TICK } },
      { site: { text: 'Zona', ...TICK } },
    ],
  ])('%s merge', (_name, base, server, client, expected) => {
    expect(mergeEdits('checklistRun', buildRun(base), buildRun(server), buildRun(client))).toEqual({
      fields: buildRun(expected),
      conflictFields: [],
    });
  });

  test('two notes on one item conflict while the other items merge', () => {
    const server = buildRun({ site: { note: 'A' } });
    const client = buildRun({ site: { note: 'B' }, battery: TICK });
    expect(mergeEdits('checklistRun', buildRun({}), server, client)).toEqual({
      fields: buildRun({ site: { note: 'A' }, battery: TICK }),
      conflictFields: ['items'],
    });
  });

  test('a note on an item that was removed elsewhere is a conflict', () => {
    const client = buildRun({ site: { note: 'B' } });
    expect(mergeEdits('checklistRun', buildRun({}), { items: [] }, client).conflictFields).toEqual([
      'items',
    ]);
  });

  const FINISHED_RUN = buildRun({ site: TICK, battery: TICK }, '2027-03-01T10:00:00.000Z');

  test.each<[string, Fields]>([
    ['items', { items: buildRun({}).items }],
    ['completedAt', { completedAt: null }],
  ])('a finished run keeps its %s', (name, edit) => {
    expect(mergeEdits('checklistRun', FINISHED_RUN, {}, edit)).toEqual({
      fields: FINISHED_RUN,
      conflictFields: [name],
    });
  });

  test('finishing one run on two phones is no conflict', () => {
    const client = { ...FINISHED_RUN, completedAt: '2027-03-01T10:05:00.000Z' };
    expect(mergeEdits('checklistRun', buildRun({}), FINISHED_RUN, client)).toEqual({
      fields: FINISHED_RUN,
      conflictFields: [],
    });
  });
});

describe('attachments', () => {
  const queued = {
    id: randomUUID(),
    name: 'a.pdf',
    mime: 'application/pdf',
    sizeBytes: 1,
    storageKey: null,
    uploadState: 'queued',
  };
  const done = { ...queued, storageKey: 'key', uploadState: 'done' };
  const failed = { ...queued, uploadState: 'failed' };
  const added = { ...queued, id: randomUUID() };

  test.each([
    ['a finished upload and an addition', [done], [queued, added], [done, added]],
    ['an addition and a finished upload', [queued, added], [done], [done, added]],
    ['a failed upload and a finished one', [failed], [done], [done]],
    ['a removal and a finished upload', [], [done], []],
    ['an addition and a removal', [queued, added], [], [added]],
  ])('%s merge', (_name, server, client, expected) => {
    expect(
      mergeEdits(
        'credential',
        { attachments: [queued] },
        { attachments: server },
        { attachments: client },
      ),
    ).toEqual({ fields: { attachments: expected }, conflictFields: [] });
  });
});

test('flights linked to an incident on two phones are all kept', () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const { fields } = mergeEdits(
    'incident',
    { flightIds: [] },
    { flightIds: [firstId] },
    { flightIds: [secondId] },
  );
  expect(fields.flightIds).toEqual([firstId, secondId]);
});
