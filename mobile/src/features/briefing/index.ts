export { buildBriefingRows, describeFinding } from './briefingRows';
export type { BriefingRow, BriefingTopic } from './briefingRows';
export * from './components/AirspaceSheet';
export * from './components/BriefingSummary';
export * from './components/FindingsSheet';
export * from './components/StoredBriefing';
export * from './hooks/useBriefing';
