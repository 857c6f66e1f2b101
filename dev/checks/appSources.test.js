import { findMissingGlobalsInApp } from './findMissingGlobals';
import { findNetworkCalls } from './findNetworkCalls';
import { findWorkletFaults } from './findWorkletFaults';
import { readAppSources } from './sourceFiles';

const sources = readAppSources();

const checkEachSource = findFaults =>
  [...sources].flatMap(([filePath, code]) => findFaults(filePath, code));

test('the checks cover the entry point and nested modules', () => {
  expect([...sources.keys()]).toEqual(
    expect.arrayContaining(['index.js', 'src/platform/polyfills.js']),
  );
});

test('the app uses no global that Hermes lacks', () => {
  expect(checkEachSource(findMissingGlobalsInApp)).toEqual([]);
});

test('the app makes no network call', () => {
  expect(checkEachSource(findNetworkCalls)).toEqual([]);
});

test('the app’s worklets call only worklets', () => {
  expect(findWorkletFaults(sources)).toEqual([]);
});

test('the entry point imports the polyfills first', () => {
  expect(sources.get('index.js')).toMatch(/^import '\.\/src\/platform\/polyfills';/);
});
