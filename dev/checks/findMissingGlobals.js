import {
  DESKTOP_GLOBALS,
  MISSING_METHODS,
  PARTIAL_GLOBAL_MEMBERS,
  PHONE_GLOBALS,
} from './hermesGlobals';
import { findGlobalReferences, formatFault, getMemberName, parseProgram } from './sourceFiles';

/** Returns `name` or `name.member` if the phone lacks it, and otherwise null. */
function getMissingName({ name, reference }) {
  if (!PHONE_GLOBALS.has(name)) {
    return name;
  }
  const memberName = getMemberName(reference);
  const isPartial = Object.hasOwn(PARTIAL_GLOBAL_MEMBERS, name);
  return isPartial && memberName && !PARTIAL_GLOBAL_MEMBERS[name].includes(memberName)
    ? `${name}.${memberName}`
    : null;
}

/** Returns a fault for each use of a global or method that the phone lacks in an app module. */
export function findMissingGlobalsInApp(filePath, code) {
  const program = parseProgram(code);
  const faults = [];
  const addFault = (nodePath, name) =>
    faults.push(formatFault(filePath, nodePath, `uses ${name}, which Hermes lacks`));

  for (const globalReference of findGlobalReferences(program)) {
    const missingName = getMissingName(globalReference);
    if (missingName) {
      addFault(globalReference.reference, missingName);
    }
  }
  program.traverse({
    'MemberExpression|OptionalMemberExpression'(member) {
      const methodName = getMemberName(member.get('object'));
      if (member.key === 'callee' && MISSING_METHODS.includes(methodName)) {
        addFault(member, `${methodName}()`);
      }
    },
  });
  return faults;
}

/** True if evaluating the reference throws. Reading a missing property only gives undefined. */
function canThrow({ name, reference }) {
  const isMissingMember = PHONE_GLOBALS.has(name);
  const missingValue = isMissingMember ? reference.parentPath : reference;
  if (missingValue.isIdentifier()) {
    return !missingValue.parentPath.isUnaryExpression({ operator: 'typeof' });
  }
  const isDereferenced = missingValue.key === 'callee' || missingValue.key === 'object';
  return isDereferenced && !missingValue.parent.optional;
}

const isInTryBlock = reference => Boolean(reference.findParent(parent => parent.key === 'block'));

/**
 * Returns the globals of Node or a browser that the phone lacks and that a dependency's module uses
 * without a guard. A guard is an enclosing `try`, or a test of that name anywhere in the module.
 */
export function findUnguardedGlobals(code) {
  const references = findGlobalReferences(parseProgram(code)).filter(
    globalReference => DESKTOP_GLOBALS.has(globalReference.name) && getMissingName(globalReference),
  );
  const testedNames = references.filter(reference => !canThrow(reference)).map(getMissingName);
  const names = references.filter(({ reference }) => !isInTryBlock(reference)).map(getMissingName);
  return [...new Set(names)].filter(name => !testedNames.includes(name));
}
