import path from 'node:path';
import { findUnguardedGlobals } from './findMissingGlobals';
import { REVIEWED_GLOBALS } from './reviewedGlobals';
import { PROJECT_DIRECTORY } from './sourceFiles';

const TOOLING_PATH_PATTERN = /^(bench|dev|e2e|test)\/|^src\/.*\.test\.js$/;

const toProjectPath = sourcePath =>
  path
    .relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, sourcePath))
    .replaceAll('\\', '/');

/**
 * Splits an unminified Metro bundle into `{filePath, code}`, one for each `__d(` definition.
 * `sourcePaths`, from its source map, lists the prelude's files and then the modules, in order.
 */
export function splitBundle(bundleCode, sourcePaths) {
  const definitions = bundleCode.split(/^(?=__d\()/m).slice(1);
  const modulePaths = sourcePaths.slice(-definitions.length);
  return definitions.map((code, index) => ({ filePath: toProjectPath(modulePaths[index]), code }));
}

/** Returns a fault for each of `sourcePaths` that belongs to the development tooling. */
export function findToolingSources(sourcePaths) {
  return sourcePaths
    .map(toProjectPath)
    .filter(filePath => TOOLING_PATH_PATTERN.test(filePath))
    .map(filePath => `${filePath} is development tooling, but is in the bundle`);
}

function isReviewed(filePath, name) {
  return REVIEWED_GLOBALS.some(
    ({ packageName, names }) =>
      filePath.includes(`node_modules/${packageName}/`) && names.includes(name),
  );
}

/** Returns a fault for each global that Hermes lacks and that a bundled module uses unguarded. */
export function findMissingGlobalsInBundle(modules) {
  return modules.flatMap(({ filePath, code }) =>
    findUnguardedGlobals(code)
      .filter(name => !isReviewed(filePath, name))
      .map(name => `${filePath} uses ${name}, which Hermes lacks`),
  );
}
