import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findUnlinkedPackages } from './autolinking';
import { findDevelopmentSources, findUnsupportedApiUses, readSources } from './sourceMaps';
import { compileBytecode, PLATFORMS, REPOSITORY_DIRECTORY, runReactNativeCli } from './toolchain';
import type { PhonePlatform } from './toolchain';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile/dist');
const SERVER_OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/dist');
/** These bundles are never installed: Gradle and Xcode make their own. */
const PLACEHOLDER_API_URL = 'https://vencejo.invalid';

function assertNone(description: string, violations: string[]): void {
  if (violations.length > 0) throw new Error(`${description}:\n${violations.join('\n')}`);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function bundlePlatform(platform: PhonePlatform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(directory, { recursive: true });
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
    '--max-workers=2',
  ]);
  const sources = readSources(sourceMapPath);
  assertNone(`The ${platform} bundle contains development code`, findDevelopmentSources(sources));
  assertNone(`The ${platform} bundle uses APIs that Hermes lacks`, findUnsupportedApiUses(sources));
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/; ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

function checkServerBuild(): void {
  execFileSync('npm', ['run', '--silent', 'build'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
  });
  const sources = readdirSync(SERVER_OUTPUT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => readSources(path.join(SERVER_OUTPUT_DIRECTORY, `${fileName}.map`)));
  assertNone('The server build contains development code', findDevelopmentSources(sources));
  const moduleCount = new Set(sources.map(source => source.path)).size;
  console.log(`server: ${moduleCount} modules, none from dev/ or test/`);
}

process.env.API_URL ||= PLACEHOLDER_API_URL;
assertNone('Autolinking misses native packages', findUnlinkedPackages());
console.log('autolinking: every native package is linked on both platforms');
checkServerBuild();
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
PLATFORMS.forEach(bundlePlatform);
