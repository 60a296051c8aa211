export * from './permissions';
export * from './requests';
export * from './responses';
