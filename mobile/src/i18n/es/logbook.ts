import type { logbook as english } from '../en/logbook';

export const logbook: typeof english = {
  title: 'Libro de vuelo',
  flightCount_one: '{{count}} vuelo',
  flightCount_other: '{{count}} vuelos',
  totalTime: '{{duration}} de vuelo',
  filters: {
    drone: 'Dron',
    pilot: 'Piloto',
    status: 'Estado',
    dates: 'Fechas',
    from: 'Desde',
    to: 'Hasta',
    clear: 'Quitar los filtros',
  },
  loading: 'Cargando tus vuelos…',
  emptyTitle: 'Aún no hay vuelos',
  emptyHint: 'Aquí se guarda cada vuelo que planificas o realizas, con o sin cobertura.',
  noMatchTitle: 'Ningún vuelo coincide',
  noMatchHint: 'Prueba con otras fechas o menos filtros.',
  plan: 'Planificar un vuelo',
};
