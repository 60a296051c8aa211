export * from './planLimits';
export * from './usage';
