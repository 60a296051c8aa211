import type { briefing as english } from '../en/briefing';

export const briefing: typeof english = {
  title: 'Briefing',
  topics: {
    airspace: 'Espacio aéreo',
    weather: 'Meteorología y Kp',
    drone: 'Dron',
    paperwork: 'Piloto y documentación',
  },
  levels: { high: 'Alto', caution: 'Precaución' },
  checking: 'Comprobando…',
  moreFindings: '{{first}} (y {{count}} más)',
  noFindings: {
    drone: 'Su clase sirve para la categoría y no tiene mantenimiento vencido.',
    paperwork: 'Según los registros, no falta ni caduca nada para ese día.',
  },
  notRecorded: 'No se registró al enviar el vuelo.',
  findings: {
    droneMissing: 'Aún no has elegido dron.',
    droneRetired: 'Este dron está retirado.',
    classCannotFlyCategory: 'Un dron de esta clase y masa no puede volar en esta categoría.',
    massExceedsClass: 'La masa es demasiado alta para el marcado de clase.',
    heightNeedsAuthorisation:
      'Por encima de 120 m necesitas una autorización operacional: los escenarios estándar no pasan de ahí.',
    maintenanceOverdue: 'Mantenimiento vencido ese día: {{title}}.',
    maintenanceDueInFlight: 'Un mantenimiento vence durante este vuelo: {{title}}.',
    requirementsUnknown: 'Los requisitos dependen del dron.',
    operatorNumberMissing: 'Este vuelo necesita un número de operador.',
    certificatesUnknown: 'Solo el piloto puede ver sus certificados.',
    certificateMissing: 'No consta el certificado {{credentialType}}.',
    certificateExpired: 'El certificado {{credentialType}} solo es válido hasta el {{date}}.',
    specificCompetence: 'No consta un certificado STS en vigor. Revisa qué exige tu autorización.',
    insuranceMissing: 'No consta seguro. Es obligatorio en A2, en específica y desde 20 kg.',
    insuranceExpired: 'El seguro solo es válido hasta el {{date}}.',
    urbanUnanswered: 'Indica si el entorno es urbano.',
    noticeDue: 'Entorno urbano: comunícalo a Interior como tarde el {{date}}.',
    noticeLate:
      'Entorno urbano: el último día para comunicarlo a Interior era el {{date}}. Cambia la fecha.',
    noticeOutdated:
      'El vuelo ha cambiado desde que lo comunicaste a Interior. El plazo para otra comunicación acaba el {{date}}.',
    noticeRefused: 'Interior ha denegado este vuelo.',
  },
  actions: {
    Plan: 'Editar el plan',
    Drone: 'Abrir el dron',
    Profile: 'Editar el perfil',
    Credentials: 'Abrir las licencias',
    PermitWizard: 'Preparar la comunicación',
  },
};
