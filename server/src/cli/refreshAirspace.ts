import { parseArgs } from 'node:util';
import { runDatabaseCommand } from '../db/runCommand';
import {
  createCommandContext,
  formatReplacement,
  parseSourceOption,
} from '../features/airspace/commands';
import { refreshSource } from '../features/airspace/mirror';
import { createEnaireClient } from '../providers/enaire/service';

await runDatabaseCommand(async db => {
  const { values } = parseArgs({
    options: { source: { type: 'string' }, 'accept-smaller': { type: 'boolean' } },
  });
  const context = createCommandContext(db);
  const client = createEnaireClient(context.settings);
  if (!client) throw new Error('AIRSPACE_URL is not set');
  const report = await refreshSource(context, client, parseSourceOption(values.source), {
    signal: new AbortController().signal,
    acceptsSmaller: values['accept-smaller'],
  });
  console.log(formatReplacement(report, context.getNow()));
});
