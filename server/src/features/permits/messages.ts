import { URBAN_NOTICE_URL } from '@vencejo/core';
import type { Language, PermitSummaryMail } from '@vencejo/core';
import type { Mail } from '../../providers/mailer';

const WORDING = {
  en: {
    subject: 'Urban flight notice',
    intro: 'Open the Interior Ministry’s site on a computer and copy these details into its form:',
    footer:
      'You asked for this summary in Vencejo. It is not a notice: nothing has been sent to the Ministry.',
  },
  es: {
    subject: 'Comunicación de vuelo urbano',
    intro: 'Abre la sede de Interior en un ordenador y copia estos datos en su formulario:',
    footer:
      'Has pedido este resumen en Vencejo. No es una comunicación: no se ha enviado nada al Ministerio.',
  },
} satisfies Record<Language, Record<string, string>>;

export function composeSummaryMail(
  language: Language,
  { flightTitle, summary }: PermitSummaryMail,
): Omit<Mail, 'to'> {
  const { subject, intro, footer } = WORDING[language];
  return {
    subject: `${subject}: ${flightTitle}`,
    text: [intro, URBAN_NOTICE_URL, summary, footer].join('\n\n'),
  };
}
