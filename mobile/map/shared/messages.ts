import { LAYER_IDS, lonLatSchema } from '@vencejo/core';
import { z } from 'zod';
import { drawingEditSchema, drawingSchema, vertexIndexSchema } from './drawing';

/** West, south, east and north, in degrees. */
const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** The page shows `bbox` between the insets, at `maxZoom` or the closest zoom that fits. */
const cameraSchema = z.object({ bbox: bboxSchema, maxZoom: z.number() });
export type Camera = z.output<typeof cameraSchema>;

/** The heights that the app's controls cover, in CSS pixels. */
const insetsSchema = z.object({ top: z.number(), bottom: z.number() });
export type MapInsets = z.output<typeof insetsSchema>;

/** `center` is the middle of the part between the insets. */
const viewportSchema = z.object({ bbox: bboxSchema, center: lonLatSchema, zoom: z.number() });
export type Viewport = z.output<typeof viewportSchema>;

const deviceFixSchema = z.object({ coordinates: lonLatSchema, accuracyM: z.number() });
export type DeviceFix = z.output<typeof deviceFixSchema>;

const mapZoneSchema = z.object({
  id: z.string(),
  layer: z.enum(LAYER_IDS),
  /** The outer rings and holes of all its polygons. */
  rings: z.array(z.array(z.array(z.number()).min(2))),
});
export type MapZone = z.output<typeof mapZoneSchema>;

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('configure'), locale: z.string(), insets: insetsSchema }),
  z.object({ type: z.literal('moveCamera'), camera: cameraSchema }),
  z.object({ type: z.literal('changeZoom'), delta: z.int() }),
  z.object({
    type: z.literal('setDrawing'),
    drawing: drawingSchema,
    selectedIndex: vertexIndexSchema.nullable(),
  }),
  z.object({ type: z.literal('setValidity'), isValid: z.boolean() }),
  z.object({
    type: z.literal('setMarkers'),
    deviceFix: deviceFixSchema.nullable(),
    inspectedPoint: lonLatSchema.nullable(),
  }),
  z.object({
    type: z.literal('updateZones'),
    upserted: z.array(mapZoneSchema),
    removedIds: z.array(z.string()),
  }),
]);
export type AppMessage = z.output<typeof appMessageSchema>;

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('viewportChanged'), viewport: viewportSchema }),
  z.object({ type: z.literal('mapPressed'), position: lonLatSchema, isLongPress: z.boolean() }),
  z.object({ type: z.literal('vertexPressed'), index: vertexIndexSchema }),
  /** Every edit of one drag applies to the drawing as it was when the drag began. */
  z.object({ type: z.literal('drawingEdited'), edit: drawingEditSchema, isFinal: z.boolean() }),
]);
export type PageMessage = z.output<typeof pageMessageSchema>;

/** Returns null unless `data` is JSON text that matches `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, data: unknown): Message | null {
  try {
    return schema.parse(JSON.parse(z.string().parse(data)));
  } catch {
    return null;
  }
}
