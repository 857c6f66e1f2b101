import { findWorkletFaults } from './findWorkletFaults';

const LIBRARY = {
  'src/math/scale.js': `
    export function plain(x) { return x; }
    export const marked = x => { 'worklet'; return x; };
    export const helpers = { plain };`,
  'src/math/workletFile.js': `'worklet'; export function inWorkletFile(x) { return x; }`,
  'src/math/index.js': `export * from './workletFile'; export { plain as renamed } from './scale';`,
};

const IMPORTS = `
  import { format } from 'date-fns';
  import { withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
  import { inWorkletFile, renamed } from './math';
  import { helpers, marked, plain } from './math/scale';`;

/** Returns the callee named by each fault in a module with the body `code`. */
function findFaultyCallees(code) {
  const sources = new Map(Object.entries({ ...LIBRARY, 'src/a.js': `${IMPORTS}\n${code}` }));
  return findWorkletFaults(sources).map(fault => /calls (\S+),/.exec(fault)[1]);
}

test('a fault names the file, the line and the callee', () => {
  const sources = new Map([['src/a.js', "const f = () => 1;\nfunction g() { 'worklet'; f(); }"]]);
  expect(findWorkletFaults(sources)).toEqual([
    'src/a.js:2 a worklet calls f, which is not a worklet',
  ]);
});

test.each([
  ['a function of another module', "function f() { 'worklet'; plain(); }", 'plain'],
  ['a re-exported function', "function f() { 'worklet'; renamed(); }", 'renamed'],
  [
    'a method of an imported object',
    "function f() { 'worklet'; helpers.plain(); }",
    'helpers.plain',
  ],
  ['a function of a package', "function f() { 'worklet'; format(); }", 'format'],
  ['a callback of an array method', "function f(xs) { 'worklet'; xs.map(plain); }", 'plain'],
  ['a call in a nested function', "function f(xs) { 'worklet'; xs.map(x => plain(x)); }", 'plain'],
  ['a class', "class Point {} function f() { 'worklet'; new Point(); }", 'Point'],
  ['a call in a Reanimated hook', 'useDerivedValue(() => plain());', 'plain'],
  ['a call in a gesture callback', 'usePanGesture({ onUpdate: () => plain() });', 'plain'],
  ['a state setter', 'const [x, setX] = useState(); useAnimatedStyle(() => setX());', 'setX'],
  ['a prop', 'function View({ onDone }) { useDerivedValue(() => onDone()); }', 'onDone'],
  [
    'a parameter for which one caller passes a plain function',
    'function useTap(onTap) { useDerivedValue(() => onTap()); } useTap(marked); useTap(plain);',
    'onTap',
  ],
  [
    'a plain handler in an object that arrives at run time',
    `function useDrag({ onDrag }) { useDerivedValue(() => onDrag()); }
     const Canvas = ({ handlers }) => useDrag(handlers);
     <Canvas handlers={{ onDrag: plain }} />;`,
    'onDrag',
  ],
])('reports %s', (caseName, code, expectedCallee) => {
  expect(findFaultyCallees(code)).toEqual([expectedCallee]);
});

test.each([
  ['a worklet of another module', "function f() { 'worklet'; marked(); }"],
  ['a function of a worklet file', "function f() { 'worklet'; inWorkletFile(); }"],
  ['a Reanimated function', "function f() { 'worklet'; withTiming(1); }"],
  ['a function scheduled on the JavaScript thread', 'useDerivedValue(() => scheduleOnRN(plain));'],
  [
    'a gesture that runs in JavaScript',
    'usePanGesture({ runOnJS: true, onUpdate: () => plain() });',
  ],
  ['a method of a shared value', 'const x = useSharedValue(0); useDerivedValue(() => x.get());'],
  [
    'a parameter for which every caller passes a worklet',
    'function useTap({ onTap }) { useDerivedValue(() => onTap()); } useTap({ onTap: marked });',
  ],
])('accepts %s', (caseName, code) => {
  expect(findFaultyCallees(code)).toEqual([]);
});
