export * from './allowance';
export * from './planLimits';
export * from './requests';
export * from './usage';
