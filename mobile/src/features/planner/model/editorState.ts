import { getAreaCenter } from '@vencejo/core';
import type { FlightArea, LonLat } from '@vencejo/core';
import { applyEdit } from '../../../../map/shared/drawing';
import type { Drawing, DrawingEdit } from '../../../../map/shared/drawing';
import { createCircle, MIN_VERTEX_COUNT, toDrawing, toFlightArea } from './drawingArea';

const MAX_UNDO_DEPTH = 100;

/** What a tap on the map does: place the circle, add a vertex or list the zones there. */
export const TOOLS = ['circle', 'polygon', 'zones'] as const;
export type Tool = (typeof TOOLS)[number];

export interface EditorState {
  tool: Tool;
  drawing: Drawing;
  /** The drawing under the pilot's finger during a drag. */
  preview: Drawing | null;
  selectedIndex: number | null;
  undoStack: Drawing[];
}

export type EditorAction =
  | { type: 'selectTool'; tool: Tool }
  | { type: 'drawAt' | 'setInitialCenter'; position: LonLat }
  | { type: 'edit' | 'previewEdit'; edit: DrawingEdit }
  | { type: 'pressVertex'; index: number }
  | { type: 'loadArea'; area: FlightArea }
  | { type: 'clearPolygon' | 'clearSelection' | 'clearPreview' | 'undo' };

const EMPTY_POLYGON: Drawing = { shape: 'polygon', vertices: [] };

/** An existing area opens with the zones tool, so that a stray tap does not change it. */
export function createEditorState(area: FlightArea | undefined): EditorState {
  return {
    tool: area ? 'zones' : 'circle',
    drawing: area ? toDrawing(area) : createCircle(null),
    preview: null,
    selectedIndex: null,
    undoStack: [],
  };
}

function commitDrawing(state: EditorState, drawing: Drawing, tool = state.tool): EditorState {
  const undoStack =
    drawing === state.drawing
      ? state.undoStack
      : [...state.undoStack, state.drawing].slice(-MAX_UNDO_DEPTH);
  return { tool, drawing, preview: null, selectedIndex: null, undoStack };
}

function convertDrawing({ drawing, undoStack }: EditorState, tool: Tool): Drawing {
  if (tool === 'zones' || tool === drawing.shape) return drawing;
  if (tool === 'polygon') return EMPTY_POLYGON;
  const polygon = toFlightArea(drawing);
  if (polygon) return createCircle(getAreaCenter(polygon));
  return undoStack.findLast(earlier => earlier.shape === 'circle') ?? createCircle(null);
}

function drawAt(state: EditorState, position: LonLat): EditorState {
  const { drawing } = state;
  const edit: DrawingEdit =
    drawing.shape === 'circle'
      ? { kind: 'moveCircle', center: position }
      : { kind: 'insertVertex', index: drawing.vertices.length, position };
  return commitDrawing(state, applyEdit(drawing, edit));
}

function pressVertex(state: EditorState, index: number): EditorState {
  if (state.drawing.shape !== 'polygon') return state;
  const closesPolygon =
    state.tool === 'polygon' && index === 0 && state.drawing.vertices.length >= MIN_VERTEX_COUNT;
  if (closesPolygon) return { ...state, tool: 'zones', selectedIndex: null };
  return { ...state, selectedIndex: index === state.selectedIndex ? null : index };
}

function undoChange(state: EditorState): EditorState {
  const drawing = state.undoStack.at(-1);
  if (!drawing) return state;
  const tool = state.tool === 'zones' && toFlightArea(drawing) ? 'zones' : drawing.shape;
  return {
    tool,
    drawing,
    preview: null,
    selectedIndex: null,
    undoStack: state.undoStack.slice(0, -1),
  };
}

/** The default position is not an edit: it cannot be undone and needs no discard prompt. */
function setInitialCenter(state: EditorState, center: LonLat): EditorState {
  return { ...state, drawing: applyEdit(state.drawing, { kind: 'moveCircle', center }) };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'selectTool':
      return commitDrawing(state, convertDrawing(state, action.tool), action.tool);
    case 'setInitialCenter':
      return setInitialCenter(state, action.position);
    case 'drawAt':
      return drawAt(state, action.position);
    case 'edit':
      return commitDrawing(state, applyEdit(state.drawing, action.edit));
    case 'previewEdit':
      return { ...state, preview: applyEdit(state.drawing, action.edit) };
    case 'pressVertex':
      return pressVertex(state, action.index);
    case 'loadArea':
      return commitDrawing(state, toDrawing(action.area), 'zones');
    case 'clearPolygon':
      return commitDrawing(state, EMPTY_POLYGON, 'polygon');
    case 'clearSelection':
      return { ...state, selectedIndex: null };
    case 'clearPreview':
      return { ...state, preview: null };
    case 'undo':
      return undoChange(state);
  }
}
