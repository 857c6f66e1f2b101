import { getModelName, getUsdzFileName } from './usdzFileNames';

test.each([
  ['Albion K2 17.5.usdz', 'Albion K2 17.5'],
  ['SCAN.USDZ', 'SCAN'],
  ['download', 'download'],
  ['.usdz', 'model'],
])('the file %s gives the name %s', (fileName, expectedName) => {
  expect(getModelName(fileName)).toBe(expectedName);
});

test('a long file name is cut between characters', () => {
  expect(getModelName(`a${'🐴'.repeat(120)}.usdz`)).toBe(`a${'🐴'.repeat(99)}`);
});

test.each([
  ['Sättel 17½', 'Sättel 17½.usdz'],
  ['../../GP: 50%', 'GP 50.usdz'],
  ['???', 'model.usdz'],
])('the name %s is exported as %s', (modelName, expectedFileName) => {
  expect(getUsdzFileName(modelName)).toBe(expectedFileName);
});
