import { AppError } from '../AppError';
import { MEDIA_ARRAY_NAMES } from './backupFormat';
import { JsonScanner, NEEDS_INPUT } from './JsonScanner';

const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';
const UTF16_PREFIXES = ['\xff\xfe', '\xfe\xff', '{\0', '\0{'];

/** Reads an array or object, delegating each of its items to the generator `readItem`. */
function* readItems(scanner, [openingToken, closingToken], readItem) {
  yield* scanner.readToken(openingToken);
  if ((yield* scanner.peekToken()) === closingToken) {
    yield* scanner.readToken(closingToken);
    return;
  }
  do {
    yield* readItem();
  } while ((yield* scanner.readToken(`,${closingToken}`)) === ',');
}

function* readKey(scanner) {
  const key = yield* scanner.readValue();
  if (typeof key !== 'string') {
    throw scanner.createSyntaxError();
  }
  yield* scanner.readToken(':');
  return key;
}

function* readMediaRecord(scanner, arrayName) {
  const entries = [];
  yield* readItems(scanner, '{}', function* readProperty() {
    const key = yield* readKey(scanner);
    if (key === 'data' && (yield* scanner.peekToken()) === '"') {
      yield { type: 'dataStart', key: arrayName };
      yield* scanner.streamString(text => ({ type: 'dataPart', key: arrayName, text }));
      entries.push([key, '']);
    } else {
      entries.push([key, yield* scanner.readValue()]);
    }
  });
  return Object.fromEntries(entries);
}

function* readTopLevelProperty(scanner) {
  const key = yield* readKey(scanner);
  if ((yield* scanner.peekToken()) !== '[') {
    yield { type: 'property', key, value: yield* scanner.readValue() };
    return;
  }
  yield { type: 'property', key, value: [] };
  yield* readItems(scanner, '[]', function* readElement() {
    const isMediaRecord = MEDIA_ARRAY_NAMES.includes(key) && (yield* scanner.peekToken()) === '{';
    const value = yield* isMediaRecord ? readMediaRecord(scanner, key) : scanner.readValue();
    yield { type: 'element', key, value };
  });
}

function* readDocument(scanner) {
  for (const prefix of UTF16_PREFIXES) {
    if (yield* scanner.skipPrefix(prefix)) {
      throw new AppError('backupEncoding');
    }
  }
  yield* scanner.skipPrefix(UTF8_BYTE_ORDER_MARK);
  const firstToken = yield* scanner.peekToken();
  if (firstToken !== '{') {
    throw new AppError(firstToken === '' ? 'backupEmpty' : 'backupUnrecognized');
  }
  yield* readItems(scanner, '{}', () => readTopLevelProperty(scanner));
  if ((yield* scanner.peekToken()) !== '') {
    throw scanner.createSyntaxError();
  }
}

/**
 * Creates a streaming parser for one JSON object. `write(binaryText)` takes the next chunk, with
 * one character per byte, and `end()` marks the end of input. Both return an iterator of events:
 *
 * - `{type: 'property', key, value}`: a top-level property. An array's `value` is `[]`.
 * - `{type: 'element', key, value}`: the next element of the top-level array `key`.
 * - `{type: 'dataStart', key}`, then `{type: 'dataPart', key, text}`: the `data` string of the next
 *   element of a media array. That element's `value.data` is `''`.
 */
export function createBackupParser() {
  const scanner = new JsonScanner();
  const events = readDocument(scanner);

  function* takeAvailableEvents() {
    for (let next = events.next(); !next.done && next.value !== NEEDS_INPUT; next = events.next()) {
      yield next.value;
    }
  }

  return {
    write(binaryText) {
      scanner.append(binaryText);
      return takeAvailableEvents();
    },
    end() {
      scanner.end();
      return takeAvailableEvents();
    },
  };
}
