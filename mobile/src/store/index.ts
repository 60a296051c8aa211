export * from './accountStorage';
export * from './canEditFlight';
export * from './hooks';
export type { RecordPatch, RecordStore } from './RecordStore';
export * from './teamQueries';
