import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { name as componentName } from '../../app.json';
import { dependencies } from '../../package.json';
import { getProjectPath, readProjectFile } from './nativeFiles';

const config = JSON.parse(
  execFileSync(process.execPath, [getProjectPath('node_modules/react-native/cli.js'), 'config'], {
    cwd: getProjectPath('.'),
  }),
);

const hasPodspec = packageName =>
  fs
    .readdirSync(getProjectPath(`node_modules/${packageName}`))
    .some(name => /\.podspec$/.test(name));

const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasPodspec(packageName),
);

test.each(nativePackageNames)('%s is linked on both platforms', packageName => {
  expect(config.dependencies[packageName].platforms).toMatchObject({
    android: { sourceDir: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});

test('the CLI finds the Android application', () => {
  expect(config.project.android.applicationId).toBe('app.witherline');
});

test.each([
  'android/app/src/main/java/app/witherline/MainActivity.kt',
  'ios/Witherline/SceneDelegate.swift',
])('%s starts the component that index.js registers', filePath => {
  expect(readProjectFile(filePath)).toContain(`"${componentName}"`);
});
