export * from './approvalScope';
export * from './defaults';
export * from './flightTime';
export * from './logbook';
export * from './schedule';
export * from './stateMachine';
