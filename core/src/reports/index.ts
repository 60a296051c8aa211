export * from './flightTotals';
export * from './selection';
