export const assistant = {
  title: 'Assistant',
  welcome: {
    title: 'What do you need to know?',
    hint: 'Ask about planning, risk, zones, weather or the rules in Spain.',
  },
  suggestions: {
    operatorRegistration: 'Do I have to register with a 249\u00a0g drone?',
    urban: 'What do I need to fly in a town?',
    airfields: 'How far must I stay from an airport?',
    kp: 'What is the Kp index?',
    risk: 'What are the risks of this flight?',
    forecast: 'How does the weather look for this flight?',
    preFlight: 'What should I check before take-off?',
  },
  context: {
    title: 'Ask about',
    none: 'No flight',
    noneHint: 'General questions',
    search: 'Search by title or town',
    noMatches: 'No flight matches your search.',
    noFlights:
      'Once you plan a flight, choose it here to ask about its zones, weather and paperwork.',
  },
  field: 'Your question',
  send: 'Send',
  pending: 'Looking it up…',
  answered: 'The assistant has answered.',
  offline: 'The assistant works only online. What you type stays here until you can send it.',
  historyFailed: 'Your earlier questions could not be loaded.',
  sources: 'Sources: {{sources}}',
  origins: {
    model: 'AI model · can make mistakes',
    notes: 'From Vencejo’s notes · no AI model',
    none: 'Not counted towards your plan',
  },
  check: {
    bases: {
      current: 'Checked on {{date}}. This is not a permission to fly.',
      elapsed:
        'The planned time has passed, so this says nothing about flying now. Change the flight’s time and ask again.',
      recorded: 'This flight is closed. These are its saved results, not a current check.',
    },
    omittedHits_one: 'And {{count}} more zone',
    omittedHits_other: 'And {{count}} more zones',
    suggestedHeight: 'Up to {{height}}, no published zone requires permission.',
    recordedFindings: 'As recorded when the flight was submitted.',
  },
  errors: {
    flight_not_found: 'That flight is no longer available. Choose another one, or none.',
    flight_not_synced:
      'This flight’s latest changes have not reached the server, so it cannot be checked. See Sync, under More.',
    question_pending: 'The answer is still on its way. Try again in a moment.',
  },
};
