// Generic reads and writes over TABLES. An `executor` is the database service or a transaction.
import { AppError } from '../../domain/AppError';
import { TABLES } from './tables';

/** Keeps a statement under SQLite's limit of 32,766 parameters, and its memory small. */
const ROWS_PER_INSERT = 200;

function getColumnNames(tableName) {
  const { fields, derivedColumns = {} } = TABLES[tableName];
  return [...fields, ...Object.keys(derivedColumns)];
}

function encodeRecord(tableName, record) {
  const { fields, jsonFields = [], derivedColumns = {} } = TABLES[tableName];
  const values = fields.map(field => {
    const value = record[field] ?? null;
    if (value !== null && jsonFields.includes(field)) {
      return JSON.stringify(value);
    }
    return typeof value === 'boolean' ? Number(value) : value;
  });
  return [...values, ...Object.values(derivedColumns).map(deriveValue => deriveValue(record))];
}

function getInsertSql(tableName, rowCount) {
  const columnNames = getColumnNames(tableName);
  const rowSql = `(${columnNames.map(() => '?').join(', ')})`;
  return `INSERT INTO ${tableName} (${columnNames.join(', ')})
    VALUES ${Array(rowCount).fill(rowSql).join(', ')}`;
}

/** Returns the select list of a record's fields, qualified with `tableName`. */
export function getFieldsSql(tableName) {
  return TABLES[tableName].fields.map(field => `${tableName}.${field}`).join(', ');
}

/** Runs `sql` and decodes each row as a record of `tableName`. Other columns pass through. */
export async function queryRecords(executor, tableName, sql, params) {
  const { jsonFields = [], booleanFields = [] } = TABLES[tableName];
  const { rows } = await executor.execute(sql, params);
  for (const row of rows) {
    for (const field of jsonFields) {
      row[field] = JSON.parse(row[field]);
    }
    for (const field of booleanFields) {
      row[field] = row[field] === 1;
    }
  }
  return rows;
}

/** `clauseSql` follows `FROM tableName`: joins, WHERE, ORDER BY and LIMIT. */
export function selectRecords(executor, tableName, clauseSql = '', params = []) {
  const sql = `SELECT ${getFieldsSql(tableName)} FROM ${tableName} ${clauseSql}`;
  return queryRecords(executor, tableName, sql, params);
}

/** Resolves to null when there is no record `id`. */
export async function findRecord(executor, tableName, id) {
  const [record] = await selectRecords(executor, tableName, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Rejects with AppError('recordMissing') when there is no record `id`. */
export async function requireRecord(executor, tableName, id) {
  const record = await findRecord(executor, tableName, id);
  if (!record) {
    throw new AppError('recordMissing', { tableName, id });
  }
  return record;
}

export async function insertRecords(transaction, tableName, records) {
  for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_INSERT) {
    const batch = records.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await transaction.execute(
      getInsertSql(tableName, batch.length),
      batch.flatMap(record => encodeRecord(tableName, record)),
    );
  }
}

/** Inserts `record`, or updates the one with its id and keeps its `createdAt`. Returns the result. */
export async function upsertRecord(transaction, tableName, record) {
  const assignments = getColumnNames(tableName)
    .filter(columnName => columnName !== 'id' && columnName !== 'createdAt')
    .map(columnName => `${columnName} = excluded.${columnName}`);
  const sql = `${getInsertSql(tableName, 1)}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}
    RETURNING ${TABLES[tableName].fields.join(', ')}`;
  const [savedRecord] = await queryRecords(
    transaction,
    tableName,
    sql,
    encodeRecord(tableName, record),
  );
  return savedRecord;
}

export function deleteRecord(transaction, tableName, id) {
  return transaction.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

/** Resolves to the first row of `sql`, or null. */
export async function queryRow(executor, sql, params) {
  const { rows } = await executor.execute(sql, params);
  return rows[0] ?? null;
}

export async function queryRows(executor, sql, params) {
  const { rows } = await executor.execute(sql, params);
  return rows;
}
