// Draws the app icon and the launch mark, and writes them and the theme's launch colours into both
// native projects.
import fs from 'node:fs';
import path from 'node:path';
import { darkColors, lightColors } from '../../src/theme/colors';
import { loadCanvasKit } from '../node/loadCanvasKit';
import { createPng, createVectorDrawable } from './icons/drawIcon';
import { getGroundShapes, getMarkShapes } from './icons/iconShapes';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_ASSETS = 'ios/Witherline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const LEGACY_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_MARK_SIZE_PT = 192;
const DARK_APPEARANCE = { appearances: [{ appearance: 'luminosity', value: 'dark' }] };

function writeFile(relativePath, content) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

function writeAssetContents(assetName, contents) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFile(`${IOS_ASSETS}/${assetName}/Contents.json`, `${json}\n`);
}

function toAssetColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => `0x${digits}`);
  return {
    idiom: 'universal',
    color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
  };
}

function writeColorSet(name, token) {
  writeAssetContents(`${name}.colorset`, {
    colors: [
      toAssetColor(lightColors[token]),
      { ...toAssetColor(darkColors[token]), ...DARK_APPEARANCE },
    ],
  });
}

function writeLaunchImages(canvasKit) {
  const images = Object.entries({ light: lightColors, dark: darkColors }).flatMap(
    ([scheme, colors]) =>
      [2, 3].map(scale => {
        const filename = `${scheme}@${scale}x.png`;
        const sizePx = LAUNCH_MARK_SIZE_PT * scale;
        const png = createPng(canvasKit, getMarkShapes(colors.accent), { sizePx });
        writeFile(`${IOS_ASSETS}/LaunchMark.imageset/${filename}`, png);
        const appearance = scheme === 'dark' ? DARK_APPEARANCE : {};
        return { filename, idiom: 'universal', scale: `${scale}x`, ...appearance };
      }),
  );
  writeAssetContents('LaunchMark.imageset', { images });
}

function writeIosAssets(canvasKit, iconShapes) {
  const png = createPng(canvasKit, iconShapes, { sizePx: 1024, isOpaque: true });
  writeFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, png);
  writeAssetContents('AppIcon.appiconset', {
    images: [{ filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });
  writeLaunchImages(canvasKit);
  writeColorSet('Background', 'background');
  writeColorSet('Accent', 'accent');
}

function createColorResources({ background, accent }) {
  return `<resources>
    <color name="background">${background}</color>
    <color name="accent">${accent}</color>
</resources>
`;
}

function writeAndroidResources(canvasKit, groundShapes, markShapes) {
  const files = {
    'drawable/ic_launcher_background.xml': createVectorDrawable(groundShapes),
    'drawable/ic_launcher_foreground.xml': createVectorDrawable(markShapes),
    'drawable/launch_mark.xml': createVectorDrawable(getMarkShapes('@color/accent')),
    'values/colors.xml': createColorResources(lightColors),
    'values-night/colors.xml': createColorResources(darkColors),
  };
  // Android 7 has no adaptive icons.
  for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
    const shapes = [...groundShapes, ...markShapes];
    files[`mipmap-${density}/ic_launcher.png`] = createPng(canvasKit, shapes, { sizePx });
  }
  for (const [name, content] of Object.entries(files)) {
    writeFile(`${ANDROID_RESOURCES}/${name}`, content);
  }
}

async function generateIcons() {
  const canvasKit = await loadCanvasKit();
  const groundShapes = getGroundShapes(darkColors);
  const markShapes = getMarkShapes(darkColors.accent);
  writeIosAssets(canvasKit, [...groundShapes, ...markShapes]);
  writeAndroidResources(canvasKit, groundShapes, markShapes);
}

generateIcons();
