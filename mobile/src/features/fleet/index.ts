export * from './components/DueMaintenanceSection';
export * from './hooks/useDroneFlownMinutes';
export * from './labels';
