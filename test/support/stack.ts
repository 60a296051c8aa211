import { preview } from 'vite';
import { createLocalVerifiers } from '../../dev/billing/localVerifiers';
import { startProviderStandIns } from '../../dev/providers';
import { createControlApp } from '../../dev/server/controlApp';
import { createServeConfig } from '../../dev/server/viteConfig';
import { startTestServer } from '../../server/test/support/testServer';

/** The real server on a new database, the provider stand-ins and the built browser entry. */
export async function startStack() {
  const standIns = await startProviderStandIns();
  const server = await startTestServer({
    environment: standIns.environment,
    storeVerifiers: createLocalVerifiers(),
  });
  for (const name of server.jobNames) await server.runJob(name);
  const controlApp = createControlApp({ ...server, switches: standIns.switches });
  const appServer = await preview(
    createServeConfig('production', { port: 0, apiUrl: server.url, controlApp }),
  );
  return {
    server,
    standIns,
    appUrl: appServer.resolvedUrls!.local[0]!,
    async stop() {
      await appServer.close();
      await server.stop();
      await standIns.stop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
