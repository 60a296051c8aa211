import { XMLParser, XMLValidator } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';

const ANDROID_DIRECTORY = path.join(__dirname, '../../android');
const SOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');

function readSourceFile(relativePath: string) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8');
}

const sourcePaths = fs.readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
const xmlPaths = sourcePaths.filter(sourcePath => sourcePath.endsWith('.xml'));
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(readSourceFile('AndroidManifest.xml'));

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readSourceFile(xmlPath))).toBe(true);
});

test('every referenced resource is defined', () => {
  const xml = xmlPaths.map(readSourceFile).join('\n');
  // AppCompat defines the abc_ resources.
  const references = [...xml.matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)];
  const undefinedReferences = references.filter(
    ([, type, name]) =>
      !xml.includes(`<${type} name="${name}"`) &&
      !sourcePaths.some(file => file.startsWith(`res/${type}`) && path.parse(file).name === name),
  );
  expect(references).not.toHaveLength(0);
  expect(undefinedReferences.map(([reference]) => reference)).toEqual([]);
});

test('the app requests only network, location and notification permissions', () => {
  const requested = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  expect(requested.map(({ name }) => name.replace('android.permission.', ''))).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});

test('backups are off', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test('the app handles vencejo:// links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({ data: { scheme: 'vencejo' } }),
  );
});

test.each(['settings.gradle', 'app/build.gradle'])('the packages in %s are hoisted', fileName => {
  const script = fs.readFileSync(path.join(ANDROID_DIRECTORY, fileName), 'utf8');
  const packagePaths = [
    ...script.matchAll(/"(?:\.\.\/\.\.\/node_modules|\$nodeModulesDirectory)\/([^"%]+)/g),
  ].map(([, packagePath]) => path.join(ANDROID_DIRECTORY, '../../node_modules', packagePath));
  expect(packagePaths).not.toHaveLength(0);
  expect(packagePaths.filter(packagePath => !fs.existsSync(packagePath))).toEqual([]);
});
