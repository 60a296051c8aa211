export * from './components/FlightCard';
export * from './components/FlightFacts';
export * from './components/FlightHeading';
