export const home = {
  newFlight: 'New flight',
  greeting: 'Hello, {{name}}',
  headline: 'Where will you\nfly next?',
  fleet: 'Fleet',
  incidents: 'Incidents',
  assistant: 'Assistant',
  settings: 'Open settings',
  upcoming: 'Upcoming flights',
  seeAll: 'See all',
  emptyTitle: 'No upcoming flights',
  emptyHint: 'Mark an area on the map to see its airspace and weather.',
};
