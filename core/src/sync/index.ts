export * from './diff';
export * from './fieldValues';
export * from './flightFieldGroups';
export * from './merge';
export * from './mergeLists';
export * from './protocol';
export * from './references';
