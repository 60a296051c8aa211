import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  channelName: 'Recordatorios de mantenimiento y licencias',
  credential_one: 'Tu licencia caduca mañana',
  credential_other: 'Tu licencia caduca en {{count}} días',
  maintenance_one: 'Mantenimiento para mañana',
  maintenance_other: 'Mantenimiento dentro de {{count}} días',
  schedulingFailed:
    'No se han podido programar tus recordatorios. Vencejo lo reintentará cuando vuelvas a abrirlo.',
  denied: {
    title: 'Las notificaciones están desactivadas',
    message:
      'Vencejo no puede avisarte antes de que caduque una licencia o toque un mantenimiento.',
    action: 'Abrir ajustes del móvil',
  },
};
