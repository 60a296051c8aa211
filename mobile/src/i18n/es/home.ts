import type { home as english } from '../en/home';

export const home: typeof english = {
  newFlight: 'Nuevo vuelo',
  greeting: 'Hola, {{name}}',
  headline: '¿Dónde vas\na volar?',
  fleet: 'Flota',
  incidents: 'Incidentes',
  assistant: 'Asistente',
  settings: 'Abrir los ajustes',
  upcoming: 'Próximos vuelos',
  seeAll: 'Ver todos',
  emptyTitle: 'No tienes vuelos previstos',
  emptyHint: 'Marca un área en el mapa para ver su espacio aéreo y su meteorología.',
};
