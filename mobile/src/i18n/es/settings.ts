import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  more: {
    Credentials: 'Licencias y certificados',
    Permits: 'Permisos urbanos',
    Incidents: 'Incidentes',
    Reports: 'Informes PDF',
    Assistant: 'Asistente',
    Plans: 'Planes y consumo',
    SyncStatus: 'Sincronización',
    Settings: 'Ajustes',
  },
};
