import { SIGN_IN_CODE_LIFETIME_MIN } from '@vencejo/core';
import type { Language } from '@vencejo/core';
import type { Mail } from '../../providers/mailer';

const WORDING = {
  en: {
    subject: 'Your Vencejo sign-in code',
    codeIntro: 'Enter this code in Vencejo:',
    linkIntro: 'Or open this link on your phone:',
    footer: `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes. If you did not ask for it, ignore this message.`,
    pageHint:
      'Open this page on the phone where Vencejo is installed, or type the code from the e-mail into the app.',
    pageButton: 'Open Vencejo',
  },
  es: {
    subject: 'Tu código de acceso a Vencejo',
    codeIntro: 'Introduce este código en Vencejo:',
    linkIntro: 'O abre este enlace en tu móvil:',
    footer: `Sirve una sola vez y caduca en ${SIGN_IN_CODE_LIFETIME_MIN} minutos. Si no lo has pedido, ignora este mensaje.`,
    pageHint:
      'Abre esta página en el móvil donde tienes Vencejo, o escribe en la app el código del correo.',
    pageButton: 'Abrir Vencejo',
  },
} satisfies Record<Language, Record<string, string>>;

export function composeSignInMail(
  language: Language,
  code: string,
  link: string,
): Omit<Mail, 'to'> {
  const { subject, codeIntro, linkIntro, footer } = WORDING[language];
  return { subject, text: [codeIntro, code, linkIntro, link, footer].join('\n\n') };
}

/** The page behind the mailed link. It only passes the token to the app, and never consumes it. */
export function renderLinkPage(language: Language, linkToken: string): string {
  const { pageHint, pageButton } = WORDING[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Vencejo</title>
<body style="font: 16px/1.5 system-ui, sans-serif; max-width: 22rem; margin: 15vh auto; padding: 0 24px; color: #1A1A1A">
<h1 style="color: #1344FF">Vencejo</h1>
<p>${pageHint}</p>
<a href="vencejo://sign-in?token=${encodeURIComponent(linkToken)}" style="display: block; padding: 14px; border-radius: 12px; background: #1344FF; color: #FFFFFF; font-weight: 600; text-align: center; text-decoration: none">${pageButton}</a>
</body>
</html>`;
}
