export const reports = {
  title: 'PDF reports',
  kind: 'Report',
  kinds: {
    flight: {
      name: 'Flight report',
      hint: 'One flight with its map, zones, weather and checklists.',
    },
    logbook: { name: 'Logbook', hint: 'Every flight in the period, with the total time flown.' },
    pilot: {
      name: 'Pilot history',
      hint: 'Licences, hours by drone, incidents and completed flights.',
    },
    equipment: {
      name: 'Equipment history',
      hint: 'One drone’s hours, maintenance, incidents and completed flights.',
    },
  },
  flight: 'Flight',
  chooseFlight: 'Choose the flight to report on.',
  wholeTeam: 'Whole team',
  privateCredentials:
    'Licences are private. They appear only in the history that a pilot makes of their own flights.',
  periodHint: 'Leave the dates empty to include everything.',
  period: { all: 'All dates', from: 'From {{date}}', until: 'Until {{date}}' },
  noFlights: 'No flights to list in this period.',
  noDrones: 'Add a drone in Fleet to report on it.',
  create: 'Create PDF',
  lastReport: 'Your last report',
  shareAgain: 'Share again',
  shareMessage: 'PDF attached, made with Vencejo.',
  pdfFailed:
    'The PDF could not be made. Check the free space on this phone, or include fewer records.',
  picker: {
    search: 'Search flights',
    noMatch: 'No flight matches. Search by title, town, drone or pilot.',
  },
  document: {
    byline: 'Made by {{name}} on {{date}}',
    origin: 'Not an official document. Times are local.',
    operator: 'Operator {{number}}',
    operatorNumber: 'Operator number',
    flights: 'Flights',
    completedFlights: 'Completed flights',
    localTime: 'Date, local time',
    periodTime: 'Time flown in the period',
    cumulativeTime: 'Total time by the end of the period',
    totals: { drone: 'Time by drone', pilot: 'Time by pilot' },
    unreadableTime:
      'These figures leave out {{duration}} flown by other pilots, whose flights this account cannot see.',
    openActions: 'Pending maintenance',
    deadline: 'Deadline',
    noRecords: 'Nothing recorded.',
    noWeather: 'No forecast was stored with this flight.',
  },
  map: {
    title: 'Map',
    area: 'Flight area',
    centre: 'Centre (WGS 84)',
    extent: 'Map extent (WGS 84): {{southWest}} to {{northEast}}',
    scope:
      'Only the zones of the stored check are drawn. Those that apply to the flight are shaded.',
    warning: 'The map differs from the stored check',
    missingShapes_one:
      '{{count}} listed zone is not drawn: its shape was not available on the phone.',
    missingShapes_other:
      '{{count}} listed zones are not drawn: their shapes were not available on the phone.',
    changedShapes_one:
      '{{count}} zone, with a dashed outline, is drawn from a different edition than the one checked, normally a newer one.',
    changedShapes_other:
      '{{count}} zones, with dashed outlines, are drawn from a different edition than the one checked, normally a newer one.',
  },
  airspace: {
    checkedAt: 'Checked {{date}}',
    zone: 'Zone',
    effect: 'Effect',
    limits: 'Limits',
    dataDate: 'Data from',
    unknownDate: 'Unknown',
  },
  checklist: {
    item: 'Item',
    checked: 'Ticked',
    notStarted: 'Not started.',
    notCompleted: 'Not marked as completed.',
  },
};
