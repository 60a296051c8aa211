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
  profileHint: 'Name, operator number and phone',
  languageAndUnits: 'Language and units',
  speedUnit: 'Wind speed',
  heightUnit: 'Height',
  temperatureUnit: 'Temperature',
  notifications: {
    title: 'Notifications',
    reminders: 'Reminders',
    remindersHint: '7 days and 1 day before maintenance is due or a licence expires',
    needsPermission: 'Reminders need your permission to show on this phone.',
    allow: 'Allow notifications',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records are safe in your account. They will be removed from this phone, and reminders will stop.',
  },
  unsent: {
    title: 'Some work has not been sent',
    message:
      'Some changes or files exist only on this phone. If you keep them, they will be here the next time you sign in to this account.',
    keep: 'Keep and sign out',
    discard: 'Discard and sign out',
    discardTitle: 'Discard unsent work?',
    discardMessage: 'There is no other copy, so it cannot be recovered.',
  },
  deletion: {
    title: 'Delete account',
    action: 'Delete my account',
    consequences: {
      data: 'Your flights, drones, licences, incidents, permits and files are deleted for good, from the server and from this phone.',
      subscription:
        'This does not cancel a subscription. Cancel it in your phone’s app store, or it will keep renewing.',
      records:
        'Some operators must keep their flight and maintenance records by law. Export the PDF reports that you need first.',
      team: 'Your team is closed. Its members keep their own records and lose Business.',
    },
    confirmTitle: 'Delete for good?',
    confirmMessage: 'The account {{email}} and its records cannot be recovered.',
    done: 'Your account has been deleted',
  },
  credits: {
    title: 'Data credits',
    groups: { airspace: 'Airspace', weather: 'Weather and terrain', map: 'Map and places' },
    sources: {
      enaire:
        'UAS zones and NOTAMs. ENAIRE holds their intellectual and industrial property rights. The AIP prevails.',
      openMeteo: 'Weather data by Open-Meteo.com, CC BY 4.0',
      noaa: 'Kp index, public domain',
      copernicus: 'Ground elevation from the Copernicus 90 m model, through Open-Meteo',
      ign: 'Boundaries and map data, CC BY 4.0',
      cartoCiudad: 'Address search. Obra derivada de CartoCiudad CC-BY 4.0 scne.es',
      openStreetMap: 'Coastline and map data © OpenStreetMap contributors, ODbL',
      naturalEarth: 'Land, roads, railways, water and relief, public domain',
      geoNames: 'Place names, CC BY 4.0',
      ine: 'Municipality codes and populations',
      ourAirports: 'Airfield positions and elevations (unofficial), redistributed under ODbL',
    },
  },
};
