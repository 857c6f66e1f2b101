import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { fontFamilies } from '../../src/theme/typography';
import {
  findAll,
  getProjectPath,
  listBuildPhaseFiles,
  listProjectFiles,
  readProjectFile,
} from './nativeFiles';

const ASSETS = 'ios/Witherline/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_RGB_COLOR_TYPE = 2;

const info = plist.parse(readProjectFile('ios/Witherline/Info.plist'));
const pbxproj = readProjectFile('ios/Witherline.xcodeproj/project.pbxproj');
const resourcePaths = listBuildPhaseFiles('Resources');
const fontPaths = resourcePaths.filter(filePath => filePath.endsWith('.ttf'));

const getBuildSettings = name => findAll(pbxproj, new RegExp(`\\b${name} = "?([^";]+)`, 'g'));

describe('the Xcode target', () => {
  test('compiles every Swift and Objective-C file', () => {
    const sourcePaths = listProjectFiles('ios/Witherline', /\.(swift|m)$/);
    expect(listBuildPhaseFiles('Sources').sort()).toEqual(sourcePaths.sort());
  });

  test.each(resourcePaths)('finds its resource %s', filePath => {
    expect(fs.existsSync(getProjectPath(filePath))).toBe(true);
  });

  test('bundles every illustration and the privacy manifest', () => {
    const modelPaths = listProjectFiles('src/assets/models', /\.usdz$/);
    expect(resourcePaths).toEqual(
      expect.arrayContaining([...modelPaths, 'ios/Witherline/PrivacyInfo.xcprivacy']),
    );
  });

  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.witherline'],
    ['MARKETING_VERSION', version],
    ['DEVELOPMENT_TEAM', '$(WITHERLINE_APPLE_TEAM_ID)'],
  ])('sets %s to %s in Debug and Release', (name, expectedValue) => {
    expect(getBuildSettings(name)).toEqual([expectedValue, expectedValue]);
  });
});

describe('fonts', () => {
  test('UIAppFonts lists every bundled font', () => {
    expect(info.UIAppFonts).toEqual(fontPaths.map(filePath => path.basename(filePath)));
  });

  test.each(Object.values(fontFamilies))('a bundled font has the PostScript name %s', family => {
    const encodedName = Buffer.from(family, 'utf16le').swap16();
    const fonts = fontPaths.map(filePath => fs.readFileSync(getProjectPath(filePath)));
    expect(fonts.filter(font => font.includes(encodedName))).toHaveLength(1);
  });
});

describe('permissions', () => {
  test('each usage description is a sentence about the app', () => {
    const descriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    const sentence = expect.stringMatching(/^Witherline .+\.$/);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: sentence,
      NSMotionUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  test('the Podfile installs the camera permission handler', () => {
    expect(readProjectFile('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile('ios/Witherline/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});

describe('appearance', () => {
  test('an iPhone rotates to landscape', () => {
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  test('the launch screen’s image is in the asset catalogue', () => {
    const imageSet = `${ASSETS}/${info.UILaunchScreen.UIImageName}.imageset`;
    const { images } = JSON.parse(readProjectFile(`${imageSet}/Contents.json`));
    expect(listProjectFiles(imageSet, /\.png$/).sort()).toEqual(
      images.map(({ filename }) => `${imageSet}/${filename}`).sort(),
    );
  });

  test('the launch screen has the theme’s light and dark backgrounds', () => {
    const colorSet = `${ASSETS}/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`;
    const hexColors = JSON.parse(readProjectFile(colorSet))
      .colors.map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
    expect(hexColors).toEqual([lightColors.background, darkColors.background]);
  });

  test('the app icon has no alpha channel', () => {
    const png = fs.readFileSync(getProjectPath(`${ASSETS}/AppIcon.appiconset/AppIcon.png`));
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_RGB_COLOR_TYPE);
  });
});
