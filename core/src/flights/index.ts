export * from './flightTime';
export * from './stateMachine';
