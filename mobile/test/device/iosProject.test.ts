import { parse as parseProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { fonts } from '../../src/theme';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

function readProjectFile(relativePath: string) {
  return fs.readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const projectText = readProjectFile('Vencejo.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseProject(projectText);
const info = plist.parse(readProjectFile('Vencejo/Info.plist'));

/** The versioned files under a group. CocoaPods and the build generate the others. */
function listFilePaths(objectId: string, parentDirectory: string): string[] {
  const { children, path: objectPath = '', sourceTree } = objects[objectId];
  if (sourceTree !== '<group>' || objectPath === 'Pods') return [];
  const fullPath = path.join(parentDirectory, objectPath);
  return children ? children.flatMap(childId => listFilePaths(childId, fullPath)) : [fullPath];
}

test('every object that the project references is defined', () => {
  expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(Object.keys(objects)));
});

test('every file that the project references exists', () => {
  const filePaths = listFilePaths(objects[rootObject].mainGroup, IOS_DIRECTORY);
  expect(filePaths).toContain(path.join(IOS_DIRECTORY, 'Vencejo/SceneDelegate.swift'));
  expect(filePaths.filter(filePath => !fs.existsSync(filePath))).toEqual([]);
});

test.each(Object.values(fonts))('the font %s is copied and registered', font => {
  const phase = Object.values(objects).find(object => object.isa === 'PBXResourcesBuildPhase');
  const resourcePaths = phase.files.map(fileId => objects[objects[fileId].fileRef].path);
  expect(resourcePaths).toContain(`${font}.ttf`);
  expect(info.UIAppFonts).toContain(`${font}.ttf`);
});

test.each(['en', 'es'])('every permission text exists in %s', language => {
  const strings = readProjectFile(`Vencejo/${language}.lproj/InfoPlist.strings`);
  const translatedKeys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key);
  expect(translatedKeys).toEqual(Object.keys(info).filter(key => key.endsWith('UsageDescription')));
});

test('the app handles vencejo:// links', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['vencejo']);
});

test('App Transport Security is on', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest declares no tracking', () => {
  expect(plist.parse(readProjectFile('Vencejo/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(
    false,
  );
});

test('the launch screen is well-formed', () => {
  expect(XMLValidator.validate(readProjectFile('Vencejo/LaunchScreen.storyboard'))).toBe(true);
});

test('the icon is 1024 pixels square without an alpha channel', () => {
  const RGB_COLOR_TYPE = 2;
  const png = fs.readFileSync(
    path.join(IOS_DIRECTORY, 'Vencejo/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
  expect(header).toEqual({ width: 1024, height: 1024, colorType: RGB_COLOR_TYPE });
});
