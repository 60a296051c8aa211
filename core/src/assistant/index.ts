export * from './flightCheck';
export * from './protocol';
