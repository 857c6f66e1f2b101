import { ARRAY_NAMES, mapArrayNames, MEDIA_ARRAY_NAMES, SCHEMA_VERSION } from './backupFormat';

const RECORD_SEPARATOR = ',\n';
const SHA256_HEX_LENGTH = 64;

/** A media file's base64 stands between these. The hash is last, so it is computed meanwhile. */
export const MEDIA_PREFIX = '"data":"';
export const formatMediaSuffix = sha256 => `","sha256":"${sha256}"`;

const MEDIA_OVERHEAD = MEDIA_PREFIX.length + formatMediaSuffix('').length + SHA256_HEX_LENGTH;

/** Media comes last, so that a reader meets an invalid record before it has copied any file. */
const WRITE_ORDER = [
  ...ARRAY_NAMES.filter(arrayName => !MEDIA_ARRAY_NAMES.includes(arrayName)),
  ...MEDIA_ARRAY_NAMES,
];

const LONGEST_HEADER = {
  exportedAt: new Date(0).toISOString(),
  set: { id: 'x'.repeat(36), fileNumber: 999_999, fileCount: 999_999 },
};

const textEncoder = new TextEncoder();

function* serializeRecord(arrayName, record) {
  if (!MEDIA_ARRAY_NAMES.includes(arrayName)) {
    yield JSON.stringify(record);
    return;
  }
  const { filePath, ...fields } = record;
  if (filePath === null) {
    yield JSON.stringify({ ...fields, data: null });
    return;
  }
  yield `${JSON.stringify(fields).slice(0, -1)},`;
  yield { filePath, byteSize: record.byteSize };
  yield '}';
}

/**
 * Yields the segments of a backup file: strings, and `{filePath, byteSize}` in place of each media
 * file's `data` and `sha256`. A media record whose `filePath` is null gets `data: null`.
 */
export function* serializeBackup({ exportedAt, set, fitterProfile, records }) {
  const header = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    set: set ?? undefined,
    fitterProfile: fitterProfile ?? undefined,
  };
  yield JSON.stringify(header).slice(0, -1);
  for (const arrayName of WRITE_ORDER) {
    yield `,\n"${arrayName}":[`;
    let separator = '\n';
    for (const record of records[arrayName]) {
      yield separator;
      yield* serializeRecord(arrayName, record);
      separator = RECORD_SEPARATOR;
    }
    yield ']';
  }
  yield '}\n';
}

function measureSegments(segments) {
  let byteSize = 0;
  for (const segment of segments) {
    if (typeof segment === 'string') {
      byteSize += textEncoder.encode(segment).length;
    } else {
      byteSize += MEDIA_OVERHEAD + Math.ceil(segment.byteSize / 3) * 4;
    }
  }
  return byteSize;
}

/** Returns the bytes that `record` and its separator occupy in a backup file. */
export function measureRecord(arrayName, record) {
  return RECORD_SEPARATOR.length + measureSegments(serializeRecord(arrayName, record));
}

/** Returns an upper bound for the size of a backup file without its records. */
export function measureEnvelope(fitterProfile) {
  const records = mapArrayNames(() => []);
  return measureSegments(serializeBackup({ ...LONGEST_HEADER, fitterProfile, records }));
}
