import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export class MailDeliveryError extends Error {
  override name = 'MailDeliveryError';
}

const SMTP_TIMEOUT_MS = 8000;

const smtpRefusalSchema = z.object({ command: z.string(), responseCode: z.number() });

/** Omits the text of the server's reply, which can quote the recipient, the code or the link. */
function describeSmtpFailure(error: unknown): string {
  const refusal = smtpRefusalSchema.safeParse(error).data;
  return refusal ? `${refusal.command} was answered with ${refusal.responseCode}` : String(error);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw new MailDeliveryError(`SMTP delivery failed: ${describeSmtpFailure(error)}`);
      }
    },
  };
}
