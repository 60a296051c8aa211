import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  title: 'Planes',
  seePlans: 'Ver planes',
  reportNeedsConnection:
    'Con el plan Free, un informe nuevo necesita conexión. Conéctate y vuelve a intentarlo.',
  limits: {
    drones: 'Drones activos',
    flights: 'Vuelos',
    reports: 'Informes PDF',
    questions: 'Preguntas al asistente',
    storage: 'Espacio para archivos',
    seats: 'Plazas de equipo',
  },
  remaining: {
    drones_one: 'Tu plan admite {{count}} dron más',
    drones_other: 'Tu plan admite {{count}} drones más',
    flights_one: 'Te queda {{count}} vuelo este mes',
    flights_other: 'Te quedan {{count}} vuelos este mes',
    reports_one: 'Te queda {{count}} informe PDF este mes',
    reports_other: 'Te quedan {{count}} informes PDF este mes',
    questions_one: 'Te queda {{count}} pregunta este mes',
    questions_other: 'Te quedan {{count}} preguntas este mes',
    storage: 'Te quedan {{size}} de espacio',
    seats_one: 'Queda {{count}} plaza en el equipo',
    seats_other: 'Quedan {{count}} plazas en el equipo',
  },
  exhausted: {
    drones: 'Tu plan no admite más drones',
    flights: 'No te quedan vuelos este mes',
    reports: 'No te quedan informes PDF este mes',
    questions: 'No te quedan preguntas este mes',
    storage: 'No queda espacio suficiente',
    seats: 'No hay plazas de equipo libres',
  },
  reason: {
    upgrade: 'Pásate a {{plan}} para seguir donde lo dejaste.',
    noUpgrade: 'Ningún plan ofrece más.',
    noTeamFeatures: 'Tu plan no incluye las funciones de equipo',
    remedies: {
      drones: 'Retirar un dron libera su plaza y conserva su historial.',
      flights: 'Tu trabajo se conserva y el contador se reinicia el {{date}}.',
      reports: 'El contador se reinicia el {{date}}.',
      questions: 'El contador se reinicia el {{date}}.',
      storage: 'Eliminar adjuntos libera espacio.',
      seats: 'Cada miembro y cada invitación pendiente ocupan una plaza.',
    },
  },
  usage: {
    title: 'Tu plan',
    amount: '{{used}} de {{max}}',
    unlimitedAmount: '{{used}} · sin límite',
    reset: 'Vuelos, informes y preguntas se reinician el {{date}} a las 00:00, hora peninsular.',
    fromTeam: 'Tienes Business a través de tu equipo, que comparte el espacio para archivos.',
    lastKnown:
      'Sin conexión con el servidor. Este es el último consumo conocido más lo hecho en este móvil.',
  },
  comparison: {
    title: 'Compara los planes',
    current: 'Actual',
    perMonth: 'al mes',
    unlimited: 'Sin límite',
    notIncluded: 'No incluido',
    included:
      'Todos los planes incluyen consulta del espacio aéreo, meteorología, borradores, listas de comprobación y archivos de hasta {{size}}. Business añade el panel de equipo, las aprobaciones y las tareas.',
  },
  purchase: {
    upgrade: 'Pasar a {{plan}}',
    terms: '{{price}} al mes. Se renueva hasta que lo canceles.',
    restore: 'Restaurar compra',
    manage:
      'Cambia o cancela la suscripción en la tienda de apps de tu móvil. Bajar de plan no borra nada.',
    planActive: 'Ya tienes el plan {{plan}}',
  },
  notices: {
    noBilling: 'Las compras no están disponibles en esta versión de Vencejo.',
    offline: 'Conéctate a internet para cambiar de plan o restaurar una compra.',
    noPrice: 'La tienda no ha enviado el precio.',
    activated: 'Tu compra está activa en esta cuenta.',
    cancelled: 'Compra cancelada. No se te ha cobrado nada.',
    pending: 'Tu pago está pendiente. El plan empezará cuando la tienda lo confirme.',
    failed: 'La tienda no ha podido completar la compra. Revisa tu método de pago y reinténtalo.',
    unconfirmed:
      'Has pagado, pero aún no hemos podido confirmarlo. El recibo está guardado y seguiremos intentándolo.',
    invalid: 'La tienda no reconoce esta compra. Si se te ha cobrado, toca Restaurar compra.',
    otherAccount:
      'Esta compra pertenece a otra cuenta de Vencejo. Entra con esa cuenta para usarla.',
    expired: 'Esta suscripción ha terminado o se ha reembolsado.',
    sandbox: 'Es una compra de prueba, así que no cambia tu plan.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna suscripción a Vencejo.',
    restoreFailed: 'No hemos podido comprobar tus compras. Vuelve a intentarlo en un momento.',
  },
  errors: { plan_limit: 'Has llegado a un límite de tu plan.' },
};
