import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  title: 'Informes PDF',
  kind: 'Informe',
  kinds: {
    flight: {
      name: 'Informe de vuelo',
      hint: 'Un vuelo con su mapa, zonas, meteorología y listas de comprobación.',
    },
    logbook: {
      name: 'Libro de vuelo',
      hint: 'Todos los vuelos del periodo, con el tiempo total de vuelo.',
    },
    pilot: {
      name: 'Historial del piloto',
      hint: 'Licencias, horas por dron, incidentes y vuelos completados.',
    },
    equipment: {
      name: 'Historial del dron',
      hint: 'Horas, mantenimiento, incidentes y vuelos completados de un dron.',
    },
  },
  flight: 'Vuelo',
  chooseFlight: 'Elige el vuelo del informe.',
  wholeTeam: 'Todo el equipo',
  privateCredentials:
    'Las licencias son privadas. Solo aparecen en el historial que cada piloto genera de sus propios vuelos.',
  periodHint: 'Deja las fechas vacías para incluirlo todo.',
  period: { all: 'Todas las fechas', from: 'Desde el {{date}}', until: 'Hasta el {{date}}' },
  noFlights: 'No hay vuelos que listar en este periodo.',
  noDrones: 'Añade un dron en Flota para generar su historial.',
  create: 'Crear PDF',
  lastReport: 'Tu último informe',
  shareAgain: 'Volver a compartir',
  shareMessage: 'PDF adjunto, generado con Vencejo.',
  pdfFailed:
    'No se ha podido crear el PDF. Comprueba el espacio libre del móvil o incluye menos registros.',
  picker: {
    search: 'Buscar vuelos',
    noMatch: 'Ningún vuelo coincide. Busca por título, municipio, dron o piloto.',
  },
  document: {
    byline: 'Generado por {{name}} el {{date}}',
    origin: 'Documento no oficial. Horas locales.',
    operator: 'Operador {{number}}',
    operatorNumber: 'Número de operador',
    flights: 'Vuelos',
    completedFlights: 'Vuelos completados',
    localTime: 'Fecha y hora local',
    periodTime: 'Tiempo de vuelo en el periodo',
    cumulativeTime: 'Tiempo acumulado al final del periodo',
    totals: { drone: 'Tiempo por dron', pilot: 'Tiempo por piloto' },
    unreadableTime:
      'Estas cifras no incluyen {{duration}} de otros pilotos, cuyos vuelos no puede ver esta cuenta.',
    openActions: 'Mantenimiento pendiente',
    deadline: 'Plazo',
    noRecords: 'Sin registros.',
    noWeather: 'No se guardó ninguna previsión con este vuelo.',
  },
  map: {
    title: 'Mapa',
    area: 'Área de vuelo',
    centre: 'Centro (WGS 84)',
    extent: 'Extensión del mapa (WGS 84): de {{southWest}} a {{northEast}}',
    scope:
      'Solo se dibujan las zonas de la comprobación guardada. Las que afectan al vuelo van sombreadas.',
    warning: 'El mapa no coincide con la comprobación guardada',
    missingShapes_one:
      '{{count}} zona de la lista no está dibujada: su contorno no estaba disponible en el móvil.',
    missingShapes_other:
      '{{count}} zonas de la lista no están dibujadas: sus contornos no estaban disponibles en el móvil.',
    changedShapes_one:
      '{{count}} zona, con trazo discontinuo, procede de una edición distinta de la comprobada, normalmente más reciente.',
    changedShapes_other:
      '{{count}} zonas, con trazo discontinuo, proceden de una edición distinta de la comprobada, normalmente más reciente.',
  },
  airspace: {
    checkedAt: 'Comprobado el {{date}}',
    zone: 'Zona',
    effect: 'Efecto',
    limits: 'Límites',
    dataDate: 'Datos del',
    unknownDate: 'Sin fecha',
  },
  checklist: {
    item: 'Punto',
    checked: 'Marcado',
    notStarted: 'Sin empezar.',
    notCompleted: 'No se marcó como completada.',
  },
};
