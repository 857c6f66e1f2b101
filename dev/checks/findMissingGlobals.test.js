import { findMissingGlobalsInApp, findUnguardedGlobals } from './findMissingGlobals';

describe('findMissingGlobalsInApp', () => {
  test.each([
    ['Buffer', 'Buffer.from(text)'],
    ['structuredClone', 'globalThis.structuredClone({})'],
    ['crypto.randomUUID', 'crypto.randomUUID()'],
    ['Intl.ListFormat', 'new Intl.ListFormat()'],
    ['AbortSignal.timeout', 'AbortSignal.timeout(1)'],
    ['toSorted()', '[...text].toSorted()'],
  ])('reports %s', (name, expression) => {
    expect(findMissingGlobalsInApp('src/a.js', `const text = '';\n${expression};`)).toEqual([
      `src/a.js:2 uses ${name}, which Hermes lacks`,
    ]);
  });

  test('accepts polyfilled globals', () => {
    const code = 'new TextDecoder(); crypto.getRandomValues([]); new Intl.PluralRules();';
    expect(findMissingGlobalsInApp('src/a.js', code)).toEqual([]);
  });

  test('accepts a local variable that has the name of a missing global', () => {
    expect(findMissingGlobalsInApp('src/a.js', 'const f = document => document.name;')).toEqual([]);
  });
});

describe('findUnguardedGlobals', () => {
  test.each([
    ['WebAssembly', 'WebAssembly.instantiate(bytes)'],
    ['document', 'window.document.title'],
    ['crypto.randomUUID', 'crypto.randomUUID()'],
  ])('reports %s', (name, code) => {
    expect(findUnguardedGlobals(code)).toEqual([name]);
  });

  test.each([
    ['typeof', "if (typeof Buffer !== 'undefined') Buffer.alloc(1);"],
    ['a member test', 'if (crypto.randomUUID) crypto.randomUUID();'],
    ['optional chaining', 'globalThis.document?.title'],
    ['try', 'try { Buffer.alloc(1); } catch {}'],
  ])('accepts a use guarded by %s', (guardName, code) => {
    expect(findUnguardedGlobals(code)).toEqual([]);
  });
});
