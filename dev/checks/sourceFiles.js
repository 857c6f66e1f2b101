import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@babel/parser';
import traverse from '@babel/traverse';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the app's modules as a Map from project-relative path to source text. */
export function readAppSources() {
  const sourcePaths = fs
    .readdirSync(path.join(PROJECT_DIRECTORY, 'src'), { recursive: true })
    .map(entry => path.posix.join('src', ...entry.split(path.sep)))
    .filter(filePath => filePath.endsWith('.js') && !filePath.endsWith('.test.js'));
  return new Map(
    ['index.js', ...sourcePaths].map(filePath => [
      filePath,
      fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8'),
    ]),
  );
}

/** Returns the Babel path of the Program node of `code`, with its scopes resolved. */
export function parseProgram(code) {
  let program;
  traverse(parse(code, { sourceType: 'unambiguous', plugins: ['jsx'] }), {
    Program(programPath) {
      program = programPath;
      programPath.stop();
    },
  });
  return program;
}

const GLOBAL_OBJECT_NAMES = ['global', 'globalThis', 'self', 'window'];

/** Returns `{name, reference}` for each use of a global, either bare or as `globalThis.name`. */
export function findGlobalReferences(program) {
  const references = [];
  program.traverse({
    ReferencedIdentifier(identifier) {
      const { name } = identifier.node;
      if (identifier.scope.getBinding(name) || name === 'arguments') {
        return;
      }
      const memberName = GLOBAL_OBJECT_NAMES.includes(name) && getMemberName(identifier);
      references.push(
        memberName
          ? { name: memberName, reference: identifier.parentPath }
          : { name, reference: identifier },
      );
    },
  });
  return references;
}

/** Returns `name` if `objectPath` is the object of `object.name`, and otherwise undefined. */
export function getMemberName(objectPath) {
  const { property, computed } = objectPath.parent;
  if (objectPath.key !== 'object' || !property) {
    return undefined;
  }
  return computed ? property.value : property.name;
}

export function formatFault(filePath, nodePath, message) {
  return `${filePath}:${nodePath.node.loc.start.line} ${message}`;
}
