export * from './defaults';
export * from './flightTime';
export * from './stateMachine';
