import type { ZoneFeature } from '@vencejo/core';
import { appMessageSchema } from '../map/shared/messages';
import type { AppMessage } from '../map/shared/messages';
import { FALLBACK_CAMERA } from '../src/features/planner/model/camera';
import { MapChannel } from '../src/features/planner/model/MapChannel';

const READY = JSON.stringify({ type: 'ready' });

function createZone(id: string, revision = '1') {
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 0],
      ],
    ],
  };
  return {
    type: 'Feature',
    geometry,
    properties: { id, revision, layer: 'notams' },
  } as ZoneFeature;
}

function createChannel() {
  const sentMessages: AppMessage[] = [];
  const channel = new MapChannel(data =>
    sentMessages.push(appMessageSchema.parse(JSON.parse(data))),
  );
  return { channel, sentMessages };
}

test('buffers the latest state until the page is ready', () => {
  const { channel, sentMessages } = createChannel();
  channel.setState({ type: 'setValidity', isValid: true });
  channel.setState({ type: 'setValidity', isValid: false });
  channel.receiveMessage(READY);
  expect(sentMessages).toEqual([{ type: 'setValidity', isValid: false }]);
});

test('restores the last viewport and all zones after a reload', () => {
  const { channel, sentMessages } = createChannel();
  channel.receiveMessage(READY);
  channel.setState({ type: 'moveCamera', camera: FALLBACK_CAMERA });
  channel.setZones([createZone('a')]);
  const viewport = { bbox: [1, 40, 3, 42], center: [2, 41], zoom: 9 };
  channel.receiveMessage(JSON.stringify({ type: 'viewportChanged', viewport }));
  sentMessages.length = 0;

  channel.receiveMessage(READY);
  expect(sentMessages).toMatchObject([
    { type: 'moveCamera', camera: { bbox: [2, 41, 2, 41], maxZoom: 9 } },
    { type: 'updateZones', upserted: [{ id: 'a' }] },
  ]);
});

test('sends only the zones that changed', () => {
  const { channel, sentMessages } = createChannel();
  channel.receiveMessage(READY);
  channel.setZones([createZone('kept'), createZone('revised'), createZone('removed')]);
  channel.setZones([createZone('kept'), createZone('revised', '2'), createZone('added')]);
  expect(sentMessages.at(-1)).toMatchObject({
    upserted: [{ id: 'revised' }, { id: 'added' }],
    removedIds: ['removed'],
  });
});

test.each([
  'not JSON',
  '{"type":"unknown"}',
  '{"type":"mapPressed","position":[0,91],"isLongPress":false}',
])('drops the invalid message %s', data => {
  expect(createChannel().channel.receiveMessage(data)).toBeNull();
});
