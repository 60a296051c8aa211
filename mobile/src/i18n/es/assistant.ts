import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Asistente',
  welcome: {
    title: '¿Qué necesitas saber?',
    hint: 'Pregunta por planificación, riesgo, zonas, meteorología o normativa en España.',
  },
  suggestions: {
    operatorRegistration: '¿Debo registrarme con un dron de 249\u00a0g?',
    urban: '¿Qué necesito para volar en ciudad?',
    airfields: '¿A qué distancia de un aeropuerto debo estar?',
    kp: '¿Qué es el índice Kp?',
    risk: '¿Qué riesgos tiene este vuelo?',
    forecast: '¿Qué tiempo hará en este vuelo?',
    preFlight: '¿Qué debo revisar antes de despegar?',
  },
  context: {
    title: 'Preguntar sobre',
    none: 'Ningún vuelo',
    noneHint: 'Preguntas generales',
    search: 'Buscar por título o municipio',
    noMatches: 'Ningún vuelo coincide con la búsqueda.',
    noFlights:
      'Cuando planifiques un vuelo, elígelo aquí para preguntar por sus zonas, su meteorología y su documentación.',
  },
  field: 'Tu pregunta',
  send: 'Enviar',
  pending: 'Consultando…',
  answered: 'El asistente ha respondido.',
  offline:
    'El asistente solo funciona en línea. Lo que escribas se queda aquí hasta que puedas enviarlo.',
  historyFailed: 'No se han podido cargar tus preguntas anteriores.',
  sources: 'Fuentes: {{sources}}',
  origins: {
    model: 'Modelo de IA · puede equivocarse',
    notes: 'De las notas de Vencejo · sin IA',
    none: 'No cuenta para tu plan',
  },
  check: {
    bases: {
      current: 'Comprobado el {{date}}. Esto no es un permiso de vuelo.',
      elapsed:
        'La hora prevista ya ha pasado, así que esto no vale para volar ahora. Cambia la hora del vuelo y vuelve a preguntar.',
      recorded:
        'Este vuelo está cerrado. Son sus resultados guardados, no una comprobación actual.',
    },
    omittedHits_one: 'Y {{count}} zona más',
    omittedHits_other: 'Y {{count}} zonas más',
    suggestedHeight: 'Hasta {{height}}, ninguna zona publicada exige permiso.',
    recordedFindings: 'Según se registró al enviar el vuelo.',
  },
  errors: {
    flight_not_found: 'Ese vuelo ya no está disponible. Elige otro o ninguno.',
    flight_not_synced:
      'Los últimos cambios de este vuelo no han llegado al servidor y no se puede comprobar. Mira Sincronización, en Más.',
    question_pending: 'La respuesta aún está en camino. Vuelve a intentarlo en un momento.',
  },
};
