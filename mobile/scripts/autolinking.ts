import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import packageJson from '../package.json';
import { PLATFORMS, REPOSITORY_DIRECTORY, runReactNativeCli } from './toolchain';

const NODE_MODULES_DIRECTORIES = ['mobile/node_modules', 'node_modules'];

const cliConfigSchema = z.object({
  // Null when the CLI finds no native project.
  project: z.object({ android: z.object({}), ios: z.object({}) }),
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

function hasNativeCode(packageName: string): boolean {
  return NODE_MODULES_DIRECTORIES.map(root => path.join(REPOSITORY_DIRECTORY, root, packageName))
    .filter(existsSync)
    .flatMap(directory => readdirSync(directory))
    .some(fileName => fileName.endsWith('.podspec'));
}

/** Lists the native dependencies that Gradle or CocoaPods would leave out. */
export function findUnlinkedPackages(): string[] {
  const { dependencies } = cliConfigSchema.parse(JSON.parse(runReactNativeCli(['config'])));
  return Object.keys(packageJson.dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .flatMap(name =>
      PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
        platform => `${name} (${platform})`,
      ),
    );
}
