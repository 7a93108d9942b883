import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import appConfig from '../app.json';
import { listNativeLibraries } from './nativeLibraries';
import { resolveProjectPath } from './projectRoot';

const MAIN_DIRECTORY = resolveProjectPath('android/app/src/main');
const PACKAGE_DIRECTORY = 'java/com/noshwheel/app';

const filePaths = readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));

function readText(filePath) {
  return readFileSync(path.resolve(MAIN_DIRECTORY, filePath), 'utf8');
}

function parseXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(filePath));
}

/** Returns the ids that a file in res/ defines, such as `@mipmap/ic_launcher`. */
function listResourceIds(filePath) {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${name}`];
  }
  return Object.entries(parseXml(filePath).resources).flatMap(([valueType, elements]) =>
    [elements].flat().map(element => `@${valueType}/${element.name}`),
  );
}

function listPermissions(manifestPath) {
  return [parseXml(manifestPath).manifest['uses-permission'] ?? []].flat();
}

it.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readText(xmlPath))).toBe(true);
});

it('defines every resource that it references', () => {
  const definedIds = filePaths
    .filter(filePath => filePath.startsWith('res'))
    .flatMap(listResourceIds);
  // AppCompat defines the abc_ resources.
  const referencedIds = xmlPaths.flatMap(
    xmlPath => readText(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(referencedIds).toContain('@mipmap/ic_launcher');
  expect(referencedIds.filter(id => !definedIds.includes(id))).toEqual([]);
});

it('starts the component that index.js registers', () => {
  expect(readText(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

describe('manifest', () => {
  const { manifest } = parseXml('AndroidManifest.xml');

  it.each([manifest.application.name, manifest.application.activity.name])(
    'names the existing class %s',
    className => {
      const sourcePath = path.join(MAIN_DIRECTORY, PACKAGE_DIRECTORY, `${className.slice(1)}.kt`);

      expect(existsSync(sourcePath)).toBe(true);
    },
  );

  it('requests only network, foreground location and vibration, with those of its libraries', () => {
    const libraryManifestPaths = listNativeLibraries()
      .map(name => resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const permissions = ['AndroidManifest.xml', ...libraryManifestPaths].flatMap(listPermissions);
    const names = new Set(permissions.map(({ name }) => name));
    permissions.filter(({ node }) => node === 'remove').forEach(({ name }) => names.delete(name));

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('excludes the database from device transfer', () => {
    const rulesPath = `${manifest.application.dataExtractionRules.replace('@', 'res/')}.xml`;
    const { exclude } = parseXml(rulesPath)['data-extraction-rules']['device-transfer'];

    expect(exclude).toContainEqual({ domain: 'database', path: '.' });
  });
});

describe('linked assets', () => {
  const fontFileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(fileName =>
    fileName.endsWith('.ttf'),
  );

  it.each([
    ...fontFileNames.map(fileName => [`assets/fonts/${fileName}`, `assets/fonts/${fileName}`]),
    ['assets/sounds/spin.mp3', 'res/raw/spin.mp3'],
  ])('include an identical copy of %s', (sourcePath, linkedPath) => {
    const sourceBytes = readFileSync(resolveProjectPath(sourcePath));
    const linkedBytes = readFileSync(path.join(MAIN_DIRECTORY, linkedPath));

    expect(linkedBytes.equals(sourceBytes)).toBe(true);
  });
});
