import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const CORE_FILE = 'core/src/probe.ts';
const HOOK_FILE = 'mobile/src/hooks/probe.ts';
const HOME_SCREEN_FILE = 'mobile/src/features/home/screens/Probe.tsx';

const eslint = new ESLint();

async function listViolatedRules(filePath: string, code: string) {
  const results = await eslint.lintText(code, { filePath });
  return [...new Set(results.flatMap(result => result.messages.map(message => message.ruleId)))];
}

test.each([
  [CORE_FILE, '../../server/src/paths'],
  [CORE_FILE, '../../mobile/src/theme'],
  [CORE_FILE, '../test/support/records'],
  ['server/src/probe.ts', '../../dev/protocol'],
  ['server/src/probe.ts', '../../mobile/src/theme'],
  ['server/src/probe.ts', '../../core/test/support/records'],
  ['mobile/index.js', '../dev/protocol'],
  ['mobile/App.tsx', './src/device/native/language'],
  [HOOK_FILE, '../../../server/src/paths'],
  [HOOK_FILE, '../../../test/support/memoryStorage'],
  [HOOK_FILE, '../../../core/test/support/records'],
  [HOOK_FILE, '../device/native/language'],
  [HOOK_FILE, '../features/auth/screens/SignInScreen.styles'],
  ['mobile/src/features/auth/hooks/probe.ts', '../screens/SignInScreen.styles'],
  [HOME_SCREEN_FILE, '../../auth/screens/SignInScreen.styles'],
  [HOME_SCREEN_FILE, '../../sync/components/SyncIndicator'],
])('%s must not import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, `import '${specifier}';`)).toEqual([
    'import-x/no-restricted-paths',
  ]);
});

test.each([
  [HOME_SCREEN_FILE, '../../sync'],
  ['mobile/src/navigation/probe.ts', '../features/auth/screens/SignInScreen'],
  ['mobile/src/device/native/probe.ts', 'react-native-keychain'],
  ['dev/probe.ts', '../server/src/paths'],
])('%s may import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, `import '${specifier}';`)).toEqual([]);
});

test.each(['react-native-keychain', '@turf/turf', 'lucide-react-native', 'node:fs'])(
  'shared phone code must not import %s',
  async specifier => {
    expect(await listViolatedRules(HOOK_FILE, `import '${specifier}';`)).toEqual([
      'no-restricted-imports',
    ]);
  },
);

test('reports an import cycle', async () => {
  const code = "export { userSchema } from './user';";
  expect(await listViolatedRules('core/src/records/fields.ts', code)).toEqual([
    'import-x/no-cycle',
  ]);
});

test.each([
  ['structuredClone({})', 'no-restricted-globals'],
  ['crypto.randomUUID()', 'no-restricted-globals'],
  ['new TextDecoder()', 'no-restricted-globals'],
  ["Buffer.from('')", 'no-restricted-globals'],
  ['[2, 1].toSorted()', 'no-restricted-properties'],
  ['Object.groupBy([], String)', 'no-restricted-properties'],
  ['new Intl.PluralRules()', 'no-restricted-properties'],
  ['new Map().values().map(String)', 'no-restricted-syntax'],
])('reports %s, which Hermes lacks', async (expression, ruleId) => {
  const code = `export const value = ${expression};`;
  expect(await listViolatedRules(CORE_FILE, code)).toEqual([ruleId]);
  expect(await listViolatedRules(HOOK_FILE, code)).toEqual([ruleId]);
});
