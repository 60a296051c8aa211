import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

/** Returns the command's standard output. */
export function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'mobile'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for ${process.platform}`);
  execFileSync(
    path.join(getPackageDirectory('hermes-compiler'), 'hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}
