import fs from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { dependencies, version } from '../../package.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { fontFamilies } from '../../src/theme/typography';
import { findAll, getProjectPath, listProjectFiles, readProjectFile } from './nativeFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: tagName => tagName === 'uses-permission',
  removeNSPrefix: true,
});
const readXml = filePath => xmlParser.parse(readProjectFile(filePath));
const readPermissions = filePath => readXml(filePath).manifest['uses-permission'] ?? [];

const buildScript = readProjectFile('android/app/build.gradle');
const { application } = readXml(MAIN_MANIFEST).manifest;
const xmlPaths = listProjectFiles(SOURCE_DIRECTORY, /\.xml$/);

function listLibraryManifests() {
  return Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main`)
    .filter(directory => fs.existsSync(getProjectPath(directory)))
    .flatMap(directory => listProjectFiles(directory, /^AndroidManifest\w*\.xml$/));
}

describe('the manifest', () => {
  test('leaves a release with only the camera and vibration permissions', () => {
    const removedNames = readPermissions(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`)
      .filter(({ node }) => node === 'remove')
      .map(({ name }) => name);
    const mergedNames = [MAIN_MANIFEST, ...listLibraryManifests()]
      .flatMap(readPermissions)
      .map(({ name }) => name)
      .filter(name => !removedNames.includes(name));
    expect(new Set(mergedNames)).toEqual(
      new Set(['android.permission.CAMERA', 'android.permission.VIBRATE']),
    );
  });

  test('allows system backup', () => {
    expect(application.allowBackup).toBe('true');
  });

  test('lets the window resize and rotate', () => {
    expect(application.resizeableActivity).toBe('true');
    expect(application.activity.screenOrientation).toBeUndefined();
  });

  test.each(['density', 'orientation', 'screenLayout', 'screenSize', 'smallestScreenSize'])(
    'keeps the activity when %s changes',
    configChange => {
      expect(application.activity.configChanges.split('|')).toContain(configChange);
    },
  );

  test('reports keyboard insets as react-native-keyboard-controller requires', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });
});

describe('resources', () => {
  test.each(xmlPaths)('%s is well-formed', filePath => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
  });

  test('every reference has a definition', () => {
    const xmlText = xmlPaths.map(readProjectFile).join('\n');
    const fileResources = listProjectFiles(`${SOURCE_DIRECTORY}/main/res`, /\./).map(filePath => {
      const { dir, name } = path.parse(filePath);
      return `${path.basename(dir).split('-')[0]}/${name}`;
    });
    const valueResources = [...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    );
    // AppCompat defines the `abc_` resources.
    const references = findAll(xmlText, /[">]@(\w+\/(?!abc_)\w+)/g);
    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('%s has the theme’s colours', (directoryName, { background, accent }) => {
    const { color } = readXml(`${SOURCE_DIRECTORY}/main/res/${directoryName}/colors.xml`).resources;
    const colors = Object.fromEntries(color.map(element => [element.name, element['#text']]));
    expect(colors).toEqual({ background, accent });
  });
});

describe('the build script', () => {
  const fontPaths = findAll(buildScript, /from "\$fontPackageDirectory\/(.+)"/g);

  test('has the version of package.json', () => {
    expect(findAll(buildScript, /versionName "(.+)"/g)).toEqual([version]);
  });

  test.each(fontPaths)('finds the font %s', fontPath => {
    const filePath = getProjectPath(`node_modules/@expo-google-fonts/inter/${fontPath}`);
    expect(fs.existsSync(filePath)).toBe(true);
  });

  test('names one font asset after each font family', () => {
    const [, pattern, replacement] = /rename '(.+)', '(.+)'/.exec(buildScript);
    const assetNames = fontPaths.map(fontPath =>
      path.basename(fontPath).replace(new RegExp(pattern), replacement),
    );
    expect(assetNames).toEqual(Object.values(fontFamilies).map(family => `${family}.ttf`));
  });

  test('never signs a release with the debug key', () => {
    const releaseBuildType = buildScript.slice(buildScript.lastIndexOf('release {'));
    expect(releaseBuildType).not.toContain('signingConfigs.debug');
  });
});
