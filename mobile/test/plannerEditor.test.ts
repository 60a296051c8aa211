import type { LonLat } from '@vencejo/core';
import { validateDrawing } from '../src/features/planner/model/drawingArea';
import { createEditorState, reduceEditorState } from '../src/features/planner/model/editorState';
import type { EditorAction } from '../src/features/planner/model/editorState';

const SOUTH_WEST: LonLat = [-3.7, 40.4];
const SOUTH_EAST: LonLat = [-3.69, 40.4];
const NORTH_EAST: LonLat = [-3.69, 40.41];
const NORTH_WEST: LonLat = [-3.7, 40.41];
const SQUARE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

function runActions(...actions: EditorAction[]) {
  return actions.reduce(reduceEditorState, createEditorState(undefined));
}

function drawPolygon(vertices: LonLat[]): EditorAction[] {
  return [
    { type: 'selectTool', tool: 'polygon' },
    ...vertices.map(position => ({ type: 'drawAt' as const, position })),
  ];
}

test('the first location fix places a 100 m circle that is not an undo step', () => {
  expect(runActions({ type: 'setInitialCenter', position: SOUTH_WEST })).toMatchObject({
    drawing: { center: SOUTH_WEST, radiusM: 100 },
    undoStack: [],
  });
});

test.each([
  ['a square', SQUARE, null],
  ['crossed sides', [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST], 'selfIntersecting'],
  ['an area over 10 km²', [SOUTH_WEST, SOUTH_EAST, [-3.7, 40.7] as LonLat], 'areaTooLarge'],
])('a polygon with %s is validated', (_name, vertices, expectedError) => {
  expect(validateDrawing(runActions(...drawPolygon(vertices)).drawing).error).toBe(expectedError);
});

test('dragging a midpoint inserts one vertex, however many previews it sends', () => {
  const edit = { kind: 'insertVertex', index: 1, position: [-3.695, 40.39] as LonLat } as const;
  const state = runActions(
    ...drawPolygon(SQUARE),
    { type: 'previewEdit', edit },
    { type: 'previewEdit', edit },
    { type: 'edit', edit },
  );
  expect(state.drawing).toMatchObject({
    vertices: [SOUTH_WEST, edit.position, ...SQUARE.slice(1)],
  });
});

test('undo restores a polygon that the circle tool replaced', () => {
  const state = runActions(
    ...drawPolygon(SQUARE),
    { type: 'selectTool', tool: 'circle' },
    { type: 'undo' },
  );
  expect(state).toMatchObject({ tool: 'polygon', drawing: { vertices: SQUARE } });
});

test('leaving an unfinished polygon restores the earlier circle', () => {
  const state = runActions({ type: 'drawAt', position: NORTH_EAST }, ...drawPolygon([SOUTH_WEST]), {
    type: 'selectTool',
    tool: 'circle',
  });
  expect(state.drawing).toMatchObject({ center: NORTH_EAST });
});

test('pressing the first vertex finishes the polygon', () => {
  const state = runActions(...drawPolygon(SQUARE), { type: 'pressVertex', index: 0 });
  expect(state).toMatchObject({ tool: 'zones', selectedIndex: null });
});

test('a circle edit leaves a polygon and its history unchanged', () => {
  const edit = { kind: 'moveCircle', center: SOUTH_WEST } as const;
  expect(runActions(...drawPolygon(SQUARE), { type: 'edit', edit })).toEqual(
    runActions(...drawPolygon(SQUARE)),
  );
});
