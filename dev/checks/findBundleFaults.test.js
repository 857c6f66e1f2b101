import path from 'node:path';
import { findMissingGlobalsInBundle, findToolingSources, splitBundle } from './findBundleFaults';
import { PROJECT_DIRECTORY } from './sourceFiles';

const toAbsolutePath = filePath => path.join(PROJECT_DIRECTORY, filePath);

test('splitBundle pairs each module definition with its source path', () => {
  const bundleCode = 'var prelude;\n__d(function () {\n  a();\n},0);\n__d(function () {},1);\n';
  const sourcePaths = ['__prelude__', toAbsolutePath('index.js'), toAbsolutePath('src/b.js')];
  expect(splitBundle(bundleCode, sourcePaths)).toEqual([
    { filePath: 'index.js', code: '__d(function () {\n  a();\n},0);\n' },
    { filePath: 'src/b.js', code: '__d(function () {},1);\n' },
  ]);
});

test.each(['dev/services/camera.js', 'test/builders.js', 'src/domain/a.test.js'])(
  'findToolingSources reports %s',
  filePath => {
    expect(findToolingSources([toAbsolutePath(filePath)])).toEqual([
      `${filePath} is development tooling, but is in the bundle`,
    ]);
  },
);

test('findToolingSources accepts a dependency’s own dev directory', () => {
  expect(findToolingSources([toAbsolutePath('node_modules/a/dev/index.js')])).toEqual([]);
});

test('a dependency that uses a global that Hermes lacks is reported', () => {
  const modules = [{ filePath: 'node_modules/a/index.js', code: 'new Worker(url);' }];
  expect(findMissingGlobalsInBundle(modules)).toEqual([
    'node_modules/a/index.js uses Worker, which Hermes lacks',
  ]);
});

test('a review covers only the globals that it names', () => {
  const modules = [{ filePath: 'node_modules/fflate/index.js', code: 'new Worker(Buffer.of(1));' }];
  expect(findMissingGlobalsInBundle(modules)).toEqual([
    'node_modules/fflate/index.js uses Buffer, which Hermes lacks',
  ]);
});
