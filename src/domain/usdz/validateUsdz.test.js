import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createLayer, createMemoryFile, createUsdz } from '../../../test/createUsdz';
import { AppError } from '../AppError';
import { MAX_MODEL_BYTE_SIZE, validateUsdz } from './validateUsdz';

const LAYER = createLayer('');
const PACKAGE = createUsdz();

const validateBytes = bytes => validateUsdz(createMemoryFile(bytes));

function flipByte(bytes, position) {
  const copy = bytes.slice();
  copy[position] ^= 0xff;
  return copy;
}

test.each([
  ['a text layer', PACKAGE],
  ['a binary layer', createUsdz({ 'a.usdc': strToU8('PXR-USDC\0\0\0\0') })],
  ['an upper-case name in a directory', createUsdz({ 'Säddle/A.USD': LAYER })],
  ['an empty further entry', createUsdz({ 'a.usda': LAYER, 'empty.png': new Uint8Array() })],
  ['a texture of several chunks', createUsdz({ 'a.usda': LAYER, 'a.png': new Uint8Array(1.2e6) })],
])('accepts a package with %s', async (caseName, bytes) => {
  await expect(validateBytes(bytes)).resolves.toBeUndefined();
});

test.each([
  ['an empty file', new Uint8Array(), 'usdzWrongFormat'],
  ['a layer without a package', createLayer('def Xform "Root" {}'), 'usdzWrongFormat'],
  ['an archive of other files', zipSync({ 'notes.txt': strToU8('notes') }), 'usdzWrongFormat'],
  ['a zipped package', zipSync({ 'saddle.usdz': PACKAGE }), 'usdzInsideZip'],
  ['a compressed package', zipSync({ 'a.usda': LAYER }, { level: 6 }), 'usdzCompressed'],
  ['a truncated package', PACKAGE.slice(0, -100), 'usdzDamaged'],
  ['a package with one changed byte', flipByte(PACKAGE, 2000), 'usdzDamaged'],
  [
    'a root layer that is not USD',
    createUsdz({ 'a.usdc': strToU8('<html></html>') }),
    'usdzDamaged',
  ],
])('refuses %s', async (caseName, bytes, expectedCode) => {
  await expect(validateBytes(bytes)).rejects.toMatchObject({ code: expectedCode });
});

test('refuses a file that is too large for a backup without reading it', async () => {
  await expect(validateUsdz({ byteSize: MAX_MODEL_BYTE_SIZE + 1 })).rejects.toMatchObject({
    code: 'usdzTooLarge',
    details: { sizeMb: 371, limitMb: 370 },
  });
});

test('any changed byte gives an AppError or a valid package', async () => {
  const bytes = createUsdz({ 'a.usda': LAYER, 'a.png': new Uint8Array(10) });
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async position => {
      const error = await validateBytes(flipByte(bytes, position)).catch(reason => reason);
      return error === undefined || error instanceof AppError;
    }),
    { seed: 1, numRuns: 1000 },
  );
});
