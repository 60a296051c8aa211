import express from 'express';
import type { Express } from 'express';
import { MAP_OUTPUT_DIRECTORY } from '../../mobile/map/build/buildMap';
import type { AppContext } from '../../server/src/context';
import { sendSignInChallenge } from '../../server/src/features/auth/service';
import { OFFLINE_COOKIE, toAppLink } from '../protocol';
import type { ProviderSwitches } from '../providers/switches';
import type { Mailbox } from './mailbox';
import { renderPdf } from './pdfRenderer';

interface ControlledServices {
  context: AppContext;
  mailbox: Mailbox;
  switches: ProviderSwitches;
}

/** Mails a real sign-in challenge and returns its link, as the user's mail app would open it. */
export async function createSignInLink(
  { context, mailbox }: Omit<ControlledServices, 'switches'>,
  email: string,
): Promise<string | null> {
  await sendSignInChallenge(context, { email });
  return toAppLink(mailbox.findLatestMail(email)?.text ?? '');
}

/** The routes behind the dev panel and the browser stand-ins. */
export function createControlApp(services: ControlledServices): Express {
  const app = express();
  app.use('/api', (request, _response, next) => {
    if (request.headers.cookie?.includes(`${OFFLINE_COOKIE}=true`)) request.socket.destroy();
    else next();
  });
  app.use('/map', express.static(MAP_OUTPUT_DIRECTORY), (_request, response) =>
    response.sendStatus(404),
  );
  app.get('/control/state', (_request, response) => {
    response.json({
      messages: services.mailbox.messages.slice(-10).reverse(),
      switches: services.switches,
    });
  });
  app.post('/control/switches', express.json(), (request, response) => {
    response.json(Object.assign(services.switches, request.body));
  });
  app.post('/control/sign-in-link', express.json(), async (request, response) => {
    response.json({ link: await createSignInLink(services, String(request.body.email)) });
  });
  app.post('/control/pdf', express.json({ limit: '100mb' }), async (request, response) => {
    response.type('pdf').send(await renderPdf(String(request.body.html)));
  });
  return app;
}
