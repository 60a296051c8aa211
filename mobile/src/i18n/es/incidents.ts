import type { incidents as english } from '../en/incidents';

export const incidents: typeof english = {
  title: 'Incidentes',
  detailTitle: 'Incidente',
  editTitle: 'Editar el incidente',
  count_one: '{{count}} incidente',
  count_other: '{{count}} incidentes',
  empty: {
    title: 'Sin incidentes',
    hint: 'Anota un flyaway, una colisión o un susto mientras lo tienes reciente, con o sin cobertura.',
  },
  fields: {
    date: 'Fecha',
    type: 'Tipo',
    severity: 'Gravedad',
    description: 'Descripción',
    flights: 'Vuelos vinculados',
    photos: 'Fotos',
  },
  descriptionHint: 'Qué pasó y cuándo, qué daños hubo y qué hiciste.',
  types: {
    flyaway: 'Flyaway',
    collision: 'Colisión',
    injury: 'Lesión',
    lost_link: 'Pérdida de enlace',
    airspace: 'Espacio aéreo',
    other: 'Otro',
  },
  severities: { low: 'Baja', medium: 'Media', high: 'Alta', critical: 'Crítica' },
  severityBadge: 'Gravedad: {{severity}}',
  linkFlights: 'Vincular vuelos',
  unlink: 'Desvincular {{title}}',
  missingFlights_one: '{{count}} vuelo eliminado o no disponible',
  missingFlights_other: '{{count}} vuelos eliminados o no disponibles',
  readOnly: 'Este incidente es de otra persona del equipo. Solo ella puede cambiarlo.',
  occurrence: {
    title: 'Puede que debas notificarlo a AESA en 72 horas',
    message:
      'Es obligatorio si hay muertos o heridos graves, o si intervino una aeronave tripulada. Los accidentes e incidentes graves se comunican además de inmediato a la CIAIAC. Vencejo no avisa a nadie.',
    open: 'Abrir el portal de notificación',
  },
  export: {
    history: 'Exportar el historial',
    hint: 'El PDF incluye los vuelos vinculados y las fotos. No cuenta como informe de tu plan.',
    targets: { email: 'Correo electrónico', whatsapp: 'WhatsApp', sheet: 'Otras apps' },
    kindName_one: 'Informe de incidente',
    kindName_other: 'Historial de incidentes',
    omittedTitle_one: '{{count}} adjunto quedará fuera',
    omittedTitle_other: '{{count}} adjuntos quedarán fuera',
    omittedMessage:
      'El PDF solo nombra los documentos, las imágenes HEIC, las fotos que no se han podido descargar y las que lo harían demasiado grande para enviarlo.',
    omittedNames: 'Adjuntos del registro que no se muestran aquí: {{names}}',
    confirm: 'Exportar igualmente',
  },
  delete: 'Eliminar el incidente',
  deleteTitle: '¿Eliminar este incidente?',
  deleteMessage: 'También se eliminan sus fotos. No se puede deshacer.',
};
