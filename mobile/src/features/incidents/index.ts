export { IncidentCard } from './components/IncidentCard';
