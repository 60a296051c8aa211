import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
export const BUILT_ENTRY_PATH = 'server/dist/main.js';
const SOURCE_ARGUMENTS = ['--import', 'tsx', 'server/src/main.ts'];
const LOG_POLL_INTERVAL_MS = 10;

export function buildProductionServer() {
  execSync('npm run build', { cwd: PROJECT_DIRECTORY });
}

/**
 * Runs the production entry point, with its scheduler, in its own process on a free port. It runs
 * from source unless `nodeArguments` names `BUILT_ENTRY_PATH`.
 */
export async function startServerProcess(
  environment: Record<string, string>,
  nodeArguments = SOURCE_ARGUMENTS,
) {
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$)/.test(name),
  );
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...Object.fromEntries(postgresVariables), PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const logLines: string[] = [];
  let errorOutput = '';
  let exitCode: number | null | undefined;
  createInterface(child.stdout!).on('line', line => logLines.push(line));
  child.stderr!.on('data', chunk => (errorOutput += chunk));
  const exit = once(child, 'close').then(([code]) => (exitCode = code as number | null));

  let readLineCount = 0;
  /** Resolves to the next log entry with `message`. Rejects if the process exits first. */
  async function waitForLog(message: string | RegExp): Promise<Record<string, unknown>> {
    while (true) {
      while (readLineCount < logLines.length) {
        const entry = JSON.parse(logLines[readLineCount++]!);
        if (entry.msg?.match(message)) return entry;
      }
      if (exitCode !== undefined) throw new Error(`Exit code ${exitCode}: ${errorOutput.trim()}`);
      await sleep(LOG_POLL_INTERVAL_MS);
    }
  }

  const { port } = await waitForLog('Listening');
  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logLines,
    waitForLog,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
