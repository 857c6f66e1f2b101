// Text columns hold '' for no text. `searchName` and `thumbnailPoints` are derived on each write
// (see repositories/tables.js).
const RECORD_TABLES = [
  `CREATE TABLE clients (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    contactNotes TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE horses (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT REFERENCES clients (id),
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    breed TEXT NOT NULL,
    ageYears INTEGER,
    colour TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    horseId TEXT NOT NULL REFERENCES horses (id) ON DELETE CASCADE,
    visitDate TEXT NOT NULL,
    previousVisitId TEXT REFERENCES visits (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    saddleMake TEXT NOT NULL,
    saddleModel TEXT NOT NULL,
    saddleSize TEXT NOT NULL,
    treeWidth TEXT NOT NULL,
    notes TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE measurements (
    id TEXT PRIMARY KEY NOT NULL,
    visitId TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    location TEXT NOT NULL,
    locationLabel TEXT NOT NULL,
    method TEXT NOT NULL,
    valueMm REAL,
    notes TEXT NOT NULL,
    sortIndex INTEGER NOT NULL
  )`,
  `CREATE TABLE adjustments (
    id TEXT PRIMARY KEY NOT NULL,
    visitId TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    description TEXT NOT NULL,
    performedAt TEXT NOT NULL,
    sortIndex INTEGER NOT NULL
  )`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    visitId TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    measurementId TEXT REFERENCES measurements (id) ON DELETE SET NULL,
    filePath TEXT NOT NULL UNIQUE,
    widthPx INTEGER NOT NULL,
    heightPx INTEGER NOT NULL,
    source TEXT NOT NULL,
    capturedAt TEXT NOT NULL,
    byteSize INTEGER NOT NULL
  )`,
  // `points` is last, so that reading another column never follows its overflow pages.
  `CREATE TABLE tracings (
    id TEXT PRIMARY KEY NOT NULL,
    visitId TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    photoId TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
    measurementId TEXT REFERENCES measurements (id) ON DELETE SET NULL,
    location TEXT NOT NULL,
    locationLabel TEXT NOT NULL,
    scalePx1 TEXT,
    scalePx2 TEXT,
    scaleLengthMm REAL,
    alignOrigin TEXT,
    alignAngleRad REAL,
    isMirrored INTEGER NOT NULL,
    state TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    thumbnailPoints TEXT NOT NULL,
    points TEXT NOT NULL
  )`,
  `CREATE TABLE comparisons (
    id TEXT PRIMARY KEY NOT NULL,
    horseId TEXT NOT NULL REFERENCES horses (id) ON DELETE CASCADE,
    tracingIds TEXT NOT NULL,
    mode TEXT NOT NULL,
    peakGapMm REAL,
    meanGapMm REAL,
    visualOnly INTEGER NOT NULL,
    observation TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    horseId TEXT NOT NULL REFERENCES horses (id) ON DELETE CASCADE,
    paper TEXT NOT NULL,
    visitIds TEXT NOT NULL,
    comparisonIds TEXT NOT NULL,
    includePhotos INTEGER NOT NULL,
    includeNotes INTEGER NOT NULL,
    includeAdjustments INTEGER NOT NULL,
    includeTrueSizePages INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE saddleModels (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    filePath TEXT NOT NULL UNIQUE,
    source TEXT NOT NULL,
    byteSize INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE fitterProfile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    qualifications TEXT NOT NULL,
    contactDetails TEXT NOT NULL
  )`,
];

const LOCAL_TABLES = [
  // `id` is the id of the visit or tracing, which may not be saved yet.
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    horseId TEXT REFERENCES horses (id) ON DELETE CASCADE,
    photoId TEXT REFERENCES photos (id) ON DELETE CASCADE,
    updatedAt TEXT NOT NULL,
    content TEXT NOT NULL
  )`,
  'CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  // Media files that no record references: being written, or released by a delete.
  'CREATE TABLE pendingFiles (filePath TEXT PRIMARY KEY NOT NULL, isReleased INTEGER NOT NULL)',
];

const INDEXES = [
  'CREATE INDEX clientsBySearchName ON clients (searchName)',
  'CREATE INDEX horsesBySearchName ON horses (searchName, id, clientId)',
  'CREATE INDEX horsesByClient ON horses (clientId)',
  'CREATE INDEX visitsByHorse ON visits (horseId, visitDate, createdAt, id)',
  'CREATE INDEX visitsByPreviousVisit ON visits (previousVisitId)',
  'CREATE INDEX measurementsByVisit ON measurements (visitId, sortIndex)',
  'CREATE INDEX adjustmentsByVisit ON adjustments (visitId, sortIndex)',
  'CREATE INDEX photosByVisit ON photos (visitId)',
  'CREATE INDEX photosByMeasurement ON photos (measurementId)',
  'CREATE INDEX tracingsByVisit ON tracings (visitId)',
  'CREATE INDEX tracingsByPhoto ON tracings (photoId)',
  'CREATE INDEX tracingsByMeasurement ON tracings (measurementId)',
  'CREATE INDEX comparisonsByHorse ON comparisons (horseId)',
  'CREATE INDEX reportsByHorse ON reports (horseId)',
];

// Triggers also fire for rows that a cascade deletes.
const TRIGGERS = [
  ...['photos', 'saddleModels'].flatMap(tableName => [
    `CREATE TRIGGER ${tableName}ClaimFile AFTER INSERT ON ${tableName} BEGIN
      DELETE FROM pendingFiles WHERE filePath = NEW.filePath;
    END`,
    `CREATE TRIGGER ${tableName}ReleaseFile AFTER DELETE ON ${tableName} BEGIN
      INSERT INTO pendingFiles (filePath, isReleased) VALUES (OLD.filePath, 1);
    END`,
  ]),
  ...['visits', 'tracings'].map(
    tableName => `CREATE TRIGGER ${tableName}DeleteDraft AFTER DELETE ON ${tableName} BEGIN
      DELETE FROM drafts WHERE id = OLD.id;
    END`,
  ),
];

export const createTables = [...RECORD_TABLES, ...LOCAL_TABLES, ...INDEXES, ...TRIGGERS];
