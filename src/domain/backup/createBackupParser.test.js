import fc from 'fast-check';
import { createBackupParser } from './createBackupParser';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

/** Feeds `input` to the parser in chunks of `chunkSizes` (cyclic) and rebuilds the document. */
function parseInChunks(input, chunkSizes = [Infinity]) {
  const binaryText = Buffer.from(input).toString('latin1');
  const parser = createBackupParser();
  const events = [];
  for (let offset = 0, chunkIndex = 0; offset < binaryText.length; chunkIndex++) {
    const chunkSize = chunkSizes[chunkIndex % chunkSizes.length];
    events.push(...parser.write(binaryText.slice(offset, offset + chunkSize)));
    offset += chunkSize;
  }
  events.push(...parser.end());

  const properties = new Map();
  let data;
  for (const { type, key, value, text } of events) {
    if (type === 'property') {
      properties.set(key, value);
    } else if (type === 'element') {
      properties.get(key).push(data === undefined ? value : { ...value, data });
      data = undefined;
    } else {
      data = type === 'dataStart' ? '' : data + text;
    }
  }
  return Object.fromEntries(properties);
}

function getErrorCode(input, chunkSizes) {
  try {
    parseInChunks(input, chunkSizes);
    return null;
  } catch (error) {
    return error.code;
  }
}

function isValidJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

const toUnicodeEscape = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const SERIALIZERS = [
  document => JSON.stringify(document),
  document => JSON.stringify(document, null, '\t').replaceAll('\n', '\r\n'),
  document => JSON.stringify(document).replaceAll('/', '\\/'),
  document => JSON.stringify(document).replace(/[=\u0080-\uffff]/g, toUnicodeEscape),
];

const jsonValue = fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' });
const syntaxLikeText = fc.string({ unit: fc.constantFrom(...'"\\/{}[]:,u0=\n') });
const mediaRecord = fc.record(
  { id: jsonValue, data: fc.oneof(fc.base64String(), syntaxLikeText, fc.constant(null)) },
  { requiredKeys: [] },
);
const documentText = fc
  .tuple(
    fc.dictionary(fc.string({ unit: 'binary' }), jsonValue, { maxKeys: 3 }),
    fc.record({ photos: fc.array(mediaRecord), horses: fc.array(syntaxLikeText) }),
    fc.constantFrom(...SERIALIZERS),
  )
  .map(([unknownProperties, arrays, serialize]) => serialize({ ...unknownProperties, ...arrays }));
const chunkSizeList = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

test('agrees with JSON.parse at any chunk boundary', () => {
  const property = fc.property(documentText, chunkSizeList, (text, chunkSizes) => {
    expect(JSON.stringify(parseInChunks(text, chunkSizes))).toBe(JSON.stringify(JSON.parse(text)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('rejects a mutated document exactly when JSON.parse does', () => {
  const text = '{"a":-1.5e3,"photos":[{"id":"x\\"","data":"QQ\\/="},null],"b":[{"c":[true]},[]]}';
  for (let index = 1; index < text.length; index++) {
    for (const replacement of ['', ...'"\\{}[]:, 0x']) {
      const mutated = text.slice(0, index) + replacement + text.slice(index + 1);
      expect([mutated, getErrorCode(mutated, [3]) === null]).toEqual([
        mutated,
        isValidJson(mutated),
      ]);
    }
  }
});

test('reports every proper prefix of a document as truncated', () => {
  const property = fc.property(documentText, fc.nat(), chunkSizeList, (text, cut, chunkSizes) => {
    const bytes = Buffer.from(text);
    const prefix = bytes.subarray(0, 1 + (cut % (bytes.length - 1)));
    expect(getErrorCode(prefix, chunkSizes)).toBe('backupTruncated');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('skips a byte order mark that spans chunks', () => {
  expect(parseInChunks('\ufeff{"name":"Éclair"}', [1])).toEqual({ name: 'Éclair' });
});

test('emits media data before its string ends', () => {
  const events = [...createBackupParser().write('{"photos":[{"data":"QUJD')];
  expect(events.at(-1)).toEqual({ type: 'dataPart', key: 'photos', text: 'QUJD' });
});

test('reports the byte offset of a syntax error', () => {
  expect(() => parseInChunks('{"é":1;}', [2])).toThrow('backupInvalidJson: {"byteOffset":7}');
});

test.each([
  ['an empty file', ' \n', 'backupEmpty'],
  ['a top-level array', '[]', 'backupUnrecognized'],
  ['UTF-16', Buffer.from('\ufeff{}', 'utf16le'), 'backupEncoding'],
  ['Latin-1', Buffer.from('{"name":"Éclair"}', 'latin1'), 'backupEncoding'],
  ['text after the object', '{} {}', 'backupInvalidJson'],
  ['excessive nesting', `{"a":${'['.repeat(100)}${']'.repeat(100)}}`, 'backupInvalidJson'],
  ['an oversized value', `{"a":"${'x'.repeat(20_000_000)}"}`, 'backupValueTooLarge'],
])('rejects %s', (_, input, expectedCode) => {
  expect(getErrorCode(input, [1_000_000])).toBe(expectedCode);
});
