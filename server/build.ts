import { build } from 'esbuild';
import corePackageJson from '../core/package.json';
import packageJson from './package.json';

await build({
  entryPoints: ['src/main.ts', 'src/cli/*.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Core is TypeScript source, so it is the one dependency that must be bundled.
  external: Object.keys({ ...packageJson.dependencies, ...corePackageJson.dependencies }).filter(
    name => name !== '@vencejo/core',
  ),
});
