export * from './droneFindings';
export * from './levels';
export * from './obligations';
export * from './paperworkFindings';
