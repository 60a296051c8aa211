export * from './AirspaceProvider';
