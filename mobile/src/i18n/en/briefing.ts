export const briefing = {
  title: 'Briefing',
  topics: {
    airspace: 'Airspace',
    weather: 'Weather and Kp',
    drone: 'Drone',
    paperwork: 'Pilot and paperwork',
  },
  levels: { high: 'High', caution: 'Caution' },
  checking: 'Checking…',
  moreFindings: '{{first}} (+{{count}} more)',
  noFindings: {
    drone: 'Its class suits the category and no maintenance is overdue.',
    paperwork: 'Nothing on record is missing or expired for that day.',
  },
  notRecorded: 'Not recorded when the flight was submitted.',
  findings: {
    droneMissing: 'No drone chosen yet.',
    droneRetired: 'This drone is retired.',
    classCannotFlyCategory: 'A drone of this class and mass cannot fly in this category.',
    massExceedsClass: 'The mass is too high for the class mark.',
    heightNeedsAuthorisation:
      'Above 120 m you need an operational authorisation: standard scenarios stop there.',
    maintenanceOverdue: 'Maintenance overdue by that day: {{title}}.',
    maintenanceDueInFlight: 'Maintenance falls due during this flight: {{title}}.',
    requirementsUnknown: 'The requirements depend on the drone.',
    operatorNumberMissing: 'This flight needs an operator number.',
    certificatesUnknown: 'Only the pilot can see their certificates.',
    certificateMissing: 'No {{credentialType}} certificate on record.',
    certificateExpired: 'The {{credentialType}} certificate is valid only until {{date}}.',
    specificCompetence:
      'No valid STS certificate on record. Check what your authorisation requires.',
    insuranceMissing: 'No insurance on record. It is compulsory in A2, in Specific and from 20 kg.',
    insuranceExpired: 'The insurance is valid only until {{date}}.',
    urbanUnanswered: 'Say whether the site is urban.',
    noticeDue: 'Urban site: notify the Interior Ministry by {{date}}.',
    noticeLate:
      'Urban site: the last day to notify the Interior Ministry was {{date}}. Move the flight.',
    noticeOutdated:
      'The flight changed after you notified the Interior Ministry. A new notice is due by {{date}}.',
    noticeRefused: 'The Interior Ministry refused this flight.',
  },
  actions: {
    Plan: 'Edit the plan',
    Drone: 'Open drone',
    Profile: 'Edit profile',
    Credentials: 'Open credentials',
    PermitWizard: 'Prepare the notice',
  },
};
