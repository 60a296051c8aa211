import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  more: {
    Credentials: 'Licencias de piloto',
    Permits: 'Permisos urbanos',
    Incidents: 'Incidentes',
    Reports: 'Informes PDF',
    Assistant: 'Asistente',
    Plans: 'Planes y consumo',
    SyncStatus: 'Sincronización',
    Settings: 'Ajustes',
  },
  profileHint: 'Nombre, número de operador y teléfono',
  languageAndUnits: 'Idioma y unidades',
  speedUnit: 'Velocidad del viento',
  heightUnit: 'Altura',
  temperatureUnit: 'Temperatura',
  notifications: {
    title: 'Notificaciones',
    reminders: 'Recordatorios',
    remindersHint: '7 días y 1 día antes de un mantenimiento o de que caduque una licencia',
    needsPermission: 'Los recordatorios necesitan tu permiso para mostrarse en este móvil.',
    allow: 'Permitir notificaciones',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus registros están a salvo en tu cuenta. Se quitarán de este móvil y dejarás de recibir recordatorios.',
  },
  unsent: {
    title: 'Hay trabajo sin enviar',
    message:
      'Algunos cambios o archivos solo están en este móvil. Si los conservas, seguirán aquí cuando vuelvas a entrar en esta cuenta.',
    keep: 'Conservar y cerrar sesión',
    discard: 'Descartar y cerrar sesión',
    discardTitle: '¿Descartar el trabajo sin enviar?',
    discardMessage: 'No hay otra copia, así que no se podrá recuperar.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    action: 'Eliminar mi cuenta',
    consequences: {
      data: 'Tus vuelos, drones, licencias, incidentes, permisos y archivos se eliminan para siempre, del servidor y de este móvil.',
      subscription:
        'Esto no cancela una suscripción. Cancélala en la tienda de apps de tu móvil o seguirá renovándose.',
      records:
        'Algunos operadores deben conservar por ley sus registros de vuelo y mantenimiento. Exporta antes los informes PDF que necesites.',
      team: 'Tu equipo se cierra. Sus miembros conservan sus propios registros y pierden Business.',
    },
    confirmTitle: '¿Eliminar para siempre?',
    confirmMessage: 'La cuenta {{email}} y sus registros no se podrán recuperar.',
    done: 'Tu cuenta se ha eliminado',
  },
  credits: {
    title: 'Fuentes de datos',
    groups: { airspace: 'Espacio aéreo', weather: 'Meteorología y terreno', map: 'Mapa y lugares' },
    sources: {
      enaire:
        'Zonas UAS y NOTAM. ENAIRE es titular de sus derechos de propiedad intelectual e industrial. Prevalece el AIP.',
      openMeteo: 'Datos meteorológicos de Open-Meteo.com, CC BY 4.0',
      noaa: 'Índice Kp, dominio público',
      copernicus: 'Elevación del terreno del modelo Copernicus de 90 m, a través de Open-Meteo',
      ign: 'Límites administrativos y cartografía, CC BY 4.0',
      cartoCiudad: 'Búsqueda de direcciones. Obra derivada de CartoCiudad CC-BY 4.0 scne.es',
      openStreetMap: 'Línea de costa y cartografía © colaboradores de OpenStreetMap, ODbL',
      naturalEarth: 'Territorio, carreteras, ferrocarriles, aguas y relieve, dominio público',
      geoNames: 'Topónimos, CC BY 4.0',
      ine: 'Códigos de municipio y población',
      ourAirports: 'Posición y elevación de aeródromos (no oficiales), redistribuidas bajo ODbL',
    },
  },
};
