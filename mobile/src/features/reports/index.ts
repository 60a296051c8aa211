export { useIncidentExport } from './hooks/useIncidentExport';
