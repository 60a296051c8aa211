import type { FlightArea } from '@vencejo/core';
import { useMemo, useReducer } from 'react';
import { validateDrawing } from '../model/drawingArea';
import type { DrawnArea } from '../model/drawingArea';
import { createEditorState, reduceEditorState } from '../model/editorState';
import type { EditorAction, EditorState } from '../model/editorState';

/** `area` and `error` follow a drag while it lasts. */
export interface AreaEditor extends EditorState, DrawnArea {
  dispatch(action: EditorAction): void;
}

export function useAreaEditor(initialArea: FlightArea | undefined): AreaEditor {
  const [state, dispatch] = useReducer(reduceEditorState, initialArea, createEditorState);
  const visibleDrawing = state.preview ?? state.drawing;
  const drawnArea = useMemo(() => validateDrawing(visibleDrawing), [visibleDrawing]);
  return { ...state, ...drawnArea, dispatch };
}
