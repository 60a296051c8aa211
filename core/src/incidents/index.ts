export * from './incidentRules';
