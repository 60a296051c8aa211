export const settings = {
  more: {
    Credentials: 'Pilot credentials',
    Permits: 'Urban permits',
    Incidents: 'Incidents',
    Reports: 'PDF reports',
    Assistant: 'Assistant',
    Plans: 'Plans and usage',
    SyncStatus: 'Sync',
    Settings: 'Settings',
  },
};
