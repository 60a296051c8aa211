export * from './components/DueMaintenanceSection';
export * from './hooks/useDroneFlownMinutes';
