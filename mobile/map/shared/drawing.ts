import { lonLatSchema } from '@vencejo/core';
import { z } from 'zod';

/** A flight area while it is being drawn: it can be incomplete or break the geometry rules. */
export const drawingSchema = z.discriminatedUnion('shape', [
  z.object({ shape: z.literal('circle'), center: lonLatSchema.nullable(), radiusM: z.int() }),
  z.object({ shape: z.literal('polygon'), vertices: z.array(lonLatSchema) }),
]);
export type Drawing = z.output<typeof drawingSchema>;

export const vertexIndexSchema = z.int().min(0);

export const drawingEditSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('moveCircle'), center: lonLatSchema }),
  z.object({ kind: z.literal('resizeCircle'), radiusM: z.int() }),
  z.object({
    kind: z.enum(['moveVertex', 'insertVertex']),
    index: vertexIndexSchema,
    position: lonLatSchema,
  }),
  z.object({ kind: z.literal('deleteVertex'), index: vertexIndexSchema }),
]);
export type DrawingEdit = z.output<typeof drawingEditSchema>;

/** Returns `drawing` itself when `edit` is for the other shape. */
export function applyEdit(drawing: Drawing, edit: DrawingEdit): Drawing {
  if (drawing.shape === 'circle') {
    if (edit.kind === 'moveCircle') return { ...drawing, center: edit.center };
    return edit.kind === 'resizeCircle' ? { ...drawing, radiusM: edit.radiusM } : drawing;
  }
  if (!('index' in edit)) return drawing;
  const vertices = [...drawing.vertices];
  if (edit.kind === 'deleteVertex') vertices.splice(edit.index, 1);
  else vertices.splice(edit.index, edit.kind === 'moveVertex' ? 1 : 0, edit.position);
  return { ...drawing, vertices };
}
