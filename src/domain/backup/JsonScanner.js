import { AppError } from '../AppError';

/** Yielded by a scanner method that cannot continue until `append` or `end` is called. */
export const NEEDS_INPUT = Symbol('needsInput');

const MAX_VALUE_BYTE_SIZE = 16_000_000;
const MAX_NESTING_DEPTH = 64;
const UNICODE_ESCAPE_LENGTH = 6;

const WHITESPACE = /[ \t\r\n]*/y;
const NUMBER_OR_LITERAL = /[\w.+-]*/y;
const COMPLETE_STRING = /(?:"[^"\\]*(?:\\[^][^"\\]*)*")?/y;
/** Matches up to the next bracket outside a string, or up to a string that is not yet complete. */
const BRACKET_FREE_RUN = /(?:[^"{}[\]]+|"[^"\\]*(?:\\[^][^"\\]*)*")*/y;
const NON_ASCII_BYTE = /[\x80-\xff]/;

function findMatchEnd(stickyPattern, text, startIndex) {
  stickyPattern.lastIndex = startIndex;
  stickyPattern.test(text);
  return stickyPattern.lastIndex;
}

/** Returns whether an odd number of backslashes precedes `text[index]`. */
function isEscaped(text, index) {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount++;
  }
  return backslashCount % 2 === 1;
}

function findClosingQuote(text, startIndex) {
  let quoteIndex = text.indexOf('"', startIndex);
  while (quoteIndex !== -1 && isEscaped(text, quoteIndex)) {
    quoteIndex = text.indexOf('"', quoteIndex + 1);
  }
  return quoteIndex;
}

/** Returns `text.length`, or the start of a trailing escape sequence that may be incomplete. */
function findCompleteEscapesEnd(text, startIndex) {
  const tailStart = Math.max(startIndex, text.length - UNICODE_ESCAPE_LENGTH + 1);
  for (let index = text.length - 1; index >= tailStart; index--) {
    if (text[index] === '\\' && !isEscaped(text, index)) {
      return index;
    }
  }
  return text.length;
}

/** Decodes UTF-8 with engine built-ins; Hermes has no dependable native TextDecoder. */
function decodeUtf8(binaryText) {
  try {
    return NON_ASCII_BYTE.test(binaryText) ? decodeURIComponent(escape(binaryText)) : binaryText;
  } catch (error) {
    throw new AppError('backupEncoding', {}, error);
  }
}

/**
 * Reads JSON tokens and values from a UTF-8 document that arrives as binary strings (one character
 * per byte). It only locates the end of each value; `JSON.parse` validates and builds the value.
 */
export class JsonScanner {
  text = '';
  index = 0;
  discardedByteCount = 0;
  hasEnded = false;

  append(binaryText) {
    this.discardedByteCount += this.index;
    this.text = this.text.slice(this.index) + binaryText;
    this.index = 0;
  }

  end() {
    this.hasEnded = true;
  }

  createSyntaxError(cause) {
    const byteOffset = this.discardedByteCount + this.index;
    return new AppError('backupInvalidJson', { byteOffset }, cause);
  }

  *waitForInput() {
    if (this.hasEnded) {
      throw new AppError('backupTruncated');
    }
    yield NEEDS_INPUT;
  }

  /** Consumes `prefix` if the remaining input starts with it, and returns whether it did. */
  *skipPrefix(prefix) {
    while (this.text.length - this.index < prefix.length && !this.hasEnded) {
      yield NEEDS_INPUT;
    }
    const isPresent = this.text.startsWith(prefix, this.index);
    this.index += isPresent ? prefix.length : 0;
    return isPresent;
  }

  /** Skips whitespace and returns the next character without consuming it, or '' at the end. */
  *peekToken() {
    this.index = findMatchEnd(WHITESPACE, this.text, this.index);
    while (this.index === this.text.length && !this.hasEnded) {
      yield NEEDS_INPUT;
      this.index = findMatchEnd(WHITESPACE, this.text, this.index);
    }
    return this.text.charAt(this.index);
  }

  /** Consumes and returns the next character, which must be one of `expectedTokens`. */
  *readToken(expectedTokens) {
    const token = yield* this.peekToken();
    if (token === '') {
      throw new AppError('backupTruncated');
    }
    if (!expectedTokens.includes(token)) {
      throw this.createSyntaxError();
    }
    this.index++;
    return token;
  }

  /** Consumes and returns one complete value. */
  *readValue() {
    const token = yield* this.peekToken();
    const isContainer = token === '{' || token === '[';
    const length = yield* isContainer ? this.measureContainer() : this.measureScalar(token);
    const value = this.parseJson(decodeUtf8(this.text.slice(this.index, this.index + length)));
    this.index += length;
    return value;
  }

  /**
   * Consumes an ASCII string of any length, and yields `createEvent(text)` for each unescaped part.
   * The consumer validates the characters, so a part without escapes is scanned only by `indexOf`.
   */
  *streamString(createEvent) {
    yield* this.readToken('"');
    for (;;) {
      const quoteIndex = findClosingQuote(this.text, this.index);
      const partEnd =
        quoteIndex === -1 ? findCompleteEscapesEnd(this.text, this.index) : quoteIndex;
      const part = this.text.slice(this.index, partEnd);
      yield createEvent(part.includes('\\') ? this.parseJson(`"${part}"`) : part);
      if (quoteIndex !== -1) {
        this.index = quoteIndex + 1;
        return;
      }
      this.index = partEnd;
      yield* this.waitForInput();
    }
  }

  *measureScalar(firstToken) {
    const isString = firstToken === '"';
    for (;;) {
      const pattern = isString ? COMPLETE_STRING : NUMBER_OR_LITERAL;
      const endIndex = findMatchEnd(pattern, this.text, this.index);
      if (isString ? endIndex > this.index : endIndex < this.text.length) {
        return endIndex - this.index;
      }
      yield* this.waitForRestOfValue();
    }
  }

  *measureContainer() {
    let length = 1;
    let depth = 1;
    while (depth > 0) {
      length = findMatchEnd(BRACKET_FREE_RUN, this.text, this.index + length) - this.index;
      const character = this.text.charAt(this.index + length);
      if (character === '' || character === '"') {
        yield* this.waitForRestOfValue();
      } else {
        depth += character === '{' || character === '[' ? 1 : -1;
        length++;
      }
      if (depth > MAX_NESTING_DEPTH) {
        throw this.createSyntaxError();
      }
    }
    return length;
  }

  *waitForRestOfValue() {
    if (this.text.length - this.index > MAX_VALUE_BYTE_SIZE) {
      const byteOffset = this.discardedByteCount + this.index;
      throw new AppError('backupValueTooLarge', { byteOffset });
    }
    yield* this.waitForInput();
  }

  parseJson(json) {
    try {
      return JSON.parse(json);
    } catch (error) {
      throw this.createSyntaxError(error);
    }
  }
}
