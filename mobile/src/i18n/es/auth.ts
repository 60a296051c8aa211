import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  headline: 'Compruébalo antes de volar',
  tagline: 'Espacio aéreo, meteorología y tu libro de vuelo para volar drones en España.',
  email: 'Correo electrónico',
  emailHint: 'Te enviaremos un código de un solo uso. Sin contraseña.',
  sendCode: 'Enviar código',
  sessionExpired: 'Tu sesión ha terminado. Vuelve a entrar; todo lo de este móvil se conserva.',
  codeTitle: 'Mira tu correo',
  codeHint:
    'Escribe el código de seis cifras que hemos enviado a {{email}} o abre el enlace del mensaje.',
  code: 'Código de seis cifras',
  signIn: 'Entrar',
  resend: 'Enviar otro código',
  resendIn: 'Enviar otro código en {{seconds}}\u00a0s',
  languages: { en: 'English', es: 'Español' },
  profile: {
    setupTitle: 'Completa tu perfil',
    setupHint: 'Estos datos aparecen en tu libro de vuelo, tus informes y tus comunicaciones.',
    title: 'Perfil',
    name: 'Nombre y apellidos',
    operatorRegNo: 'N.º de operador (opcional)',
    operatorRegNoHint: 'El de tu registro en AESA. Los tres caracteres secretos nunca se guardan.',
    phone: 'Teléfono (opcional)',
    phoneHint: 'Solo se usa para rellenar la comunicación a Interior.',
    language: 'Idioma',
    otherAccount: 'Usar otra cuenta',
  },
};
