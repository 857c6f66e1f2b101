import { createArgumentFinder } from './findArguments';
import { createValueResolver } from './resolveValue';
import { formatFault, parseProgram } from './sourceFiles';
import { findWorklets } from './workletRoots';

/** Packages whose functions, other than hooks, are worklets or host functions. */
const UI_THREAD_PACKAGES = [
  '@shopify/react-native-skia',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];

/** These take a function of the JavaScript thread, and call it there. */
const THREAD_SWITCH_FUNCTIONS = ['runOnJS', 'scheduleOnRN'];

function isCaptured(identifier, worklet) {
  const binding = identifier.isIdentifier() && identifier.scope.getBinding(identifier.node.name);
  return Boolean(binding) && !binding.path.isDescendant(worklet);
}

function getRootObject(callee) {
  return callee.isMemberExpression() ? getRootObject(callee.get('object')) : callee;
}

/**
 * Returns a fault for each function that a worklet calls, or passes on as a callback, and that is
 * not a worklet. Such a call throws on a phone, but works in the browser, which has one thread.
 * `sources` maps each module's path to its text.
 */
export function findWorkletFaults(sources) {
  const programs = new Map([...sources].map(([filePath, code]) => [filePath, parseProgram(code)]));
  const resolveValue = createValueResolver(programs);
  const findArguments = createArgumentFinder(programs, resolveValue);
  const workletsByFile = [...programs].map(([filePath, program]) => ({
    filePath,
    worklets: findWorklets(program),
  }));
  const workletNodes = new Set(
    workletsByFile.flatMap(({ worklets }) => worklets.map(worklet => worklet.node)),
  );

  const isPlainFunction = value =>
    Boolean(value?.isFunction() || value?.isClass()) && !workletNodes.has(value.node);

  /** A parameter is a worklet if every caller passes one. */
  function isWorklet(valuePath, visitedParameters = []) {
    const { value, packageName, parameter } = resolveValue(valuePath);
    if (packageName) {
      return UI_THREAD_PACKAGES.includes(packageName);
    }
    if (parameter) {
      const isRecursive = visitedParameters.includes(parameter.node);
      const isArgumentSafe = argument =>
        isWorklet(argument, [...visitedParameters, parameter.node]);
      return isRecursive || (findArguments(parameter)?.every(isArgumentSafe) ?? false);
    }
    return workletNodes.has(value?.node);
  }

  function isUnsafeCallee(callee) {
    const { value, packageName } = resolveValue(callee);
    // A method of a run-time value is built in, as on an array or a shared value.
    const isBuiltInMethod = !callee.isIdentifier() && !packageName && !value?.isFunction();
    return !isBuiltInMethod && !isWorklet(callee);
  }

  function findUnsafeReferences(call, worklet) {
    const callee = call.get('callee');
    const callbacks = THREAD_SWITCH_FUNCTIONS.includes(callee.node.name)
      ? []
      : call
          .get('arguments')
          .filter(argument => isCaptured(argument, worklet))
          .filter(argument => isPlainFunction(resolveValue(argument).value));
    const isUnsafe = isCaptured(getRootObject(callee), worklet) && isUnsafeCallee(callee);
    return isUnsafe ? [callee, ...callbacks] : callbacks;
  }

  const faults = new Set();
  for (const { filePath, worklets } of workletsByFile) {
    for (const worklet of worklets) {
      worklet.traverse({
        'CallExpression|NewExpression|OptionalCallExpression'(call) {
          for (const reference of findUnsafeReferences(call, worklet)) {
            const message = `a worklet calls ${reference}, which is not a worklet`;
            faults.add(formatFault(filePath, reference, message));
          }
        },
      });
    }
  }
  return [...faults];
}
