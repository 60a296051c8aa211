import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { TestServer } from './testServer';

/** Runs the production entry point in a second process, on the database of `server`. */
export async function startServerProcess(server: TestServer) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, AUTH_SECRET, PUBLIC_URL, FILES_DIR } =
    server.context.settings;
  const settings = { DATABASE_URL, SMTP_URL, MAIL_FROM, AUTH_SECRET, PUBLIC_URL, FILES_DIR };
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$)/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...Object.fromEntries(postgresVariables), ...settings, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    void exited.then(([code]) => reject(new Error(`The server process exited with code ${code}`)));
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') resolve(entry.port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
