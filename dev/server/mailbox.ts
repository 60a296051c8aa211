import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/providers/mailer';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: Mail[];
  findLatestMail(recipient: string): Mail | undefined;
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps every message in memory. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages: Mail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push(...recipients.map(to => ({ to, subject, text })));
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    findLatestMail: recipient => messages.findLast(mail => mail.to === recipient),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
