export * from './accountStorage';
export * from './hooks';
export type { RecordPatch, RecordStore } from './RecordStore';
