import { INVITE_LIFETIME_DAYS } from '@vencejo/core';
import type { Language } from '@vencejo/core';
import type { Mail } from '../../providers/mailer';

interface InviteDetails {
  to: string;
  inviter: string;
  teamName: string;
}

const WORDING: Record<
  Language,
  { subject: string; composeParagraphs(details: InviteDetails): string[] }
> = {
  en: {
    subject: 'You are invited to a team on Vencejo',
    composeParagraphs: ({ to, inviter, teamName }) => [
      `${inviter} has invited you to join “${teamName}” on Vencejo, the app for planning and logging drone flights in Spain.`,
      `Sign in to Vencejo with ${to} and accept the invitation on Home. You do not need a paid plan.`,
      `The invitation expires in ${INVITE_LIFETIME_DAYS} days. If you were not expecting it, ignore this message.`,
    ],
  },
  es: {
    subject: 'Te han invitado a un equipo en Vencejo',
    composeParagraphs: ({ to, inviter, teamName }) => [
      `${inviter} te ha invitado a unirte a «${teamName}» en Vencejo, la app para planificar y registrar vuelos de dron en España.`,
      `Entra en Vencejo con ${to} y acepta la invitación en Inicio. No necesitas un plan de pago.`,
      `La invitación caduca en ${INVITE_LIFETIME_DAYS} días. Si no la esperabas, ignora este mensaje.`,
    ],
  },
};

export function composeInviteMail(language: Language, details: InviteDetails): Mail {
  const { subject, composeParagraphs } = WORDING[language];
  return { to: details.to, subject, text: composeParagraphs(details).join('\n\n') };
}
