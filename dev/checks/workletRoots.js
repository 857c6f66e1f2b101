// Mirrors the rules by which react-native-worklets' Babel plugin turns functions into worklets.

/** The indices of the arguments that become worklets without a directive. */
const WORKLET_ARGUMENT_INDICES = new Map([
  ['runOnUI', [0]],
  ['runOnUIAsync', [0]],
  ['runOnUISync', [0]],
  ['scheduleOnUI', [0]],
  ['useAnimatedProps', [0]],
  ['useAnimatedReaction', [0, 1]],
  ['useAnimatedScrollHandler', [0]],
  ['useAnimatedStyle', [0]],
  ['useDerivedValue', [0]],
  ['useFrameCallback', [0]],
  ['withDecay', [1]],
  ['withRepeat', [3]],
  ['withSpring', [2]],
  ['withTiming', [2]],
]);

const GESTURE_HOOK_PATTERN =
  /^use(Fling|Hover|LongPress|Manual|Native|Pan|Pinch|Rotation|Tap)Gesture$/;

const hasDirective = block => block.directives?.some(({ value }) => value.value === 'worklet');

const isNamed = (property, pattern) => pattern.test(property.node.key?.name ?? '');

function getCallbacks(config) {
  const properties = config.get('properties');
  const runsOnJs = properties.some(
    property => isNamed(property, /^runOnJS$/) && property.node.value.value === true,
  );
  return properties
    .filter(property => !runsOnJs && isNamed(property, /^on[A-Z]/))
    .map(property => (property.isObjectMethod() ? property : property.get('value')));
}

function getWorkletArguments(call) {
  const { name = '' } = call.node.callee;
  const indices = GESTURE_HOOK_PATTERN.test(name)
    ? [0]
    : (WORKLET_ARGUMENT_INDICES.get(name) ?? []);
  return call
    .get('arguments')
    .filter((argument, index) => indices.includes(index))
    .flatMap(argument => (argument.isObjectExpression() ? getCallbacks(argument) : [argument]));
}

/** Follows an identifier to the value that it is declared with in the same module. */
function getDeclaredValue(value) {
  const declaration = value.isIdentifier() && value.scope.getBinding(value.node.name)?.path;
  if (!declaration) {
    return value;
  }
  return declaration.isVariableDeclarator() ? declaration.get('init') : declaration;
}

/** Returns the paths of the functions in `program` that run on the UI thread. */
export function findWorklets(program) {
  const worklets = new Set();
  program.traverse({
    Function(functionPath) {
      const isInWorkletFile = hasDirective(program.node) && !functionPath.getFunctionParent();
      if (isInWorkletFile || hasDirective(functionPath.node.body)) {
        worklets.add(functionPath);
      }
    },
    CallExpression(call) {
      getWorkletArguments(call)
        .map(getDeclaredValue)
        .filter(value => value.isFunction())
        .forEach(functionPath => worklets.add(functionPath));
    },
  });
  return [...worklets];
}
