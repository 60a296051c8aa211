import type { credentials as english } from '../en/credentials';

export const credentials: typeof english = {
  title: 'Licencias de piloto',
  expiringTitle: 'Licencias por renovar',
  add: 'Añadir licencia',
  editTitle: 'Licencia',
  empty: {
    title: 'Aún no tienes licencias',
    hint: 'Guarda aquí tus certificados para enseñarlos sin cobertura y recibir un aviso antes de que caduquen.',
  },
  type: 'Tipo',
  types: { 'A1/A3': 'A1/A3', A2: 'A2', STS: 'STS', radio: 'Radiofonista', other: 'Otra' },
  names: {
    'A1/A3': 'Certificado A1/A3',
    A2: 'Certificado A2',
    STS: 'Certificado STS',
    radio: 'Certificado de radiofonista',
    other: 'Licencia',
  },
  number: 'Número',
  issuer: 'Entidad emisora',
  issuedOn: 'Fecha de expedición',
  expiresOn: 'Fecha de caducidad',
  expiresOnHint: 'Opcional. Los recordatorios llegan 7 días y 1 día antes.',
  expiry: {
    never: 'Sin fecha de caducidad',
    validUntil: 'En vigor hasta el {{date}}',
    today: 'Caduca hoy',
    inDays_one: 'Caduca mañana',
    inDays_other: 'Caduca en {{count}} días',
    expired: 'Caducó el {{date}}',
  },
  delete: 'Eliminar licencia',
  deleteTitle: '¿Eliminar esta licencia?',
  deleteMessage: 'También se eliminan sus adjuntos y recordatorios. No se puede deshacer.',
};
