import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  label: 'Adjuntos',
  hint: 'PDF o imagen, hasta {{size}} cada uno.',
  untitled: 'Adjunto',
  sources: { camera: 'Cámara', photos: 'Fotos', files: 'Archivos' },
  denied: {
    camera: 'Vencejo no tiene permiso para usar la cámara. Puedes adjuntar desde Archivos.',
    photos: 'Vencejo no tiene permiso para abrir tus fotos. Puedes adjuntar desde Archivos.',
    files: 'Vencejo no tiene permiso para abrir tus archivos.',
  },
  unavailable: {
    camera: 'La cámara no está disponible. Puedes adjuntar desde Archivos.',
    photos: 'No se ha podido abrir esa foto. Puedes adjuntar desde Archivos.',
    files: 'No se ha podido abrir ese archivo. Guárdalo en este móvil y vuelve a intentarlo.',
  },
  openSettings: 'Abrir ajustes del móvil',
  rejections: {
    tooLarge: '{{name}} ocupa más de {{size}}. Elige un archivo más pequeño.',
    empty: '{{name}} está vacío. Elige otro archivo.',
    unsupportedType: '{{name}} no es un PDF ni una foto.',
    copyFailed: 'No se ha podido copiar {{name}}. Comprueba que queda espacio en este móvil.',
  },
  countReached: 'Has llegado al máximo de {{count}} adjuntos.',
  status: {
    unsaved: 'Se subirá al guardar',
    queued: 'Pendiente de subir',
    uploading: 'Subiendo…',
    done: 'Subido',
    failed: 'No se ha podido subir',
    storageFull: 'Sin subir: tu almacenamiento está lleno',
    rejected: 'Sin subir: no es un PDF ni una foto válidos',
    remote: 'Pendiente del móvil que lo añadió',
  },
  retry: 'Reintentar subida',
  remove: 'Quitar {{name}}',
  viewer: {
    offline: {
      title: 'Necesita conexión',
      hint: 'Este archivo aún no está en este móvil. Ábrelo una vez con conexión para conservarlo aquí.',
    },
    remote: {
      title: 'Aún no se ha subido',
      hint: 'Abre Vencejo con conexión en el móvil que añadió este archivo.',
    },
    download: {
      title: 'No se ha podido descargar el archivo',
      hint: 'Comprueba tu conexión y vuelve a intentarlo.',
    },
    display: {
      title: 'No se puede mostrar este archivo',
      hint: 'Puede estar dañado, protegido con contraseña o en un formato que este móvil no muestra.',
    },
  },
};
