/** The base64 length of the 12 leading bytes that identify a file's format. */
const SIGNATURE_LENGTH = 16;
const LINE_BREAKS = /[\r\n]/g;

function getDecodedByteSize(base64) {
  const paddingLength = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (base64.length / 4) * 3 - paddingLength;
}

/**
 * Returns the bytes of `base64`, or null if it is invalid. The file system cannot be left to
 * validate, because iOS skips invalid characters, the URL-safe alphabet included.
 */
function decodeStrictly(fileSystem, base64) {
  if (base64.includes('-') || base64.includes('_')) {
    return null;
  }
  try {
    const bytes = fileSystem.decodeBase64(base64);
    return bytes.length === getDecodedByteSize(base64) ? bytes : null;
  } catch {
    return null;
  }
}

/**
 * Writes base64 that arrives in parts of any length to a file, through the `WriteBehindQueue`
 * `writes`. `allocateFile(signatureBytes)` resolves to that file as `{path, ...}`. Invalid input
 * clears `isValid` and is not written.
 */
export class Base64FileWriter {
  file = null;
  signatureBytes = null;
  byteSize = 0;
  isValid = true;
  pendingText = '';

  constructor(fileSystem, writes, allocateFile) {
    this.writes = writes;
    this.fileSystem = fileSystem;
    this.allocateFile = allocateFile;
  }

  async write(text) {
    const base64 = this.pendingText + (text.includes('\n') ? text.replace(LINE_BREAKS, '') : text);
    const wholeLength = base64.length < SIGNATURE_LENGTH ? 0 : base64.length - (base64.length % 4);
    this.pendingText = base64.slice(wholeLength);
    await this.append(base64.slice(0, wholeLength));
  }

  async end() {
    const base64 = this.pendingText.replace(LINE_BREAKS, '');
    await this.append(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
    await this.writes.flush();
  }

  async append(base64) {
    if (base64 === '' || !this.isValid) {
      return;
    }
    const isAfterPadding = this.byteSize % 3 !== 0;
    const bytes = isAfterPadding ? null : decodeStrictly(this.fileSystem, base64);
    if (!bytes) {
      this.isValid = false;
      return;
    }
    if (!this.file) {
      this.signatureBytes = bytes.slice(0, SIGNATURE_LENGTH);
      this.file = await this.allocateFile(this.signatureBytes);
    }
    await this.writes.enqueue(() => this.fileSystem.appendBase64(this.file.path, base64));
    this.byteSize += bytes.length;
  }
}
