import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runDatabaseCommand } from '../db/runCommand';
import {
  createCommandContext,
  formatReplacement,
  parseSourceOption,
} from '../features/airspace/commands';
import { importAirspaceFiles } from '../features/airspace/importFiles';

await runDatabaseCommand(async db => {
  const { values, positionals } = parseArgs({
    options: { source: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new Error('Usage: npm run airspace:import -- --source SOURCE FILE...');
  }
  // npm runs scripts in the project's root and names the caller's directory in INIT_CWD.
  const paths = positionals.map(path => resolve(process.env.INIT_CWD ?? '', path));
  const context = createCommandContext(db);
  const report = await importAirspaceFiles(context, parseSourceOption(values.source), paths);
  console.log(formatReplacement(report, context.getNow()));
});
