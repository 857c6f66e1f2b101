import { deleteRecord, queryRows } from './records';

const IS_NEW_RECORD = `drafts.id NOT IN (SELECT id FROM visits)
  AND drafts.id NOT IN (SELECT id FROM tracings)`;

async function selectDrafts(database, conditionSql, params) {
  const rows = await queryRows(
    database,
    `SELECT drafts.id, kind, horses.id AS horseId, horses.name AS horseName, drafts.photoId,
      content, drafts.updatedAt, ${IS_NEW_RECORD} AS isNewRecord
    FROM drafts
    LEFT JOIN photos ON photos.id = drafts.photoId
    LEFT JOIN visits ON visits.id = photos.visitId
    JOIN horses ON horses.id = coalesce(drafts.horseId, visits.horseId)
    WHERE ${conditionSql} ORDER BY drafts.updatedAt DESC`,
    params,
  );
  return rows.map(row => ({
    ...row,
    content: JSON.parse(row.content),
    isNewRecord: row.isNewRecord === 1,
  }));
}

/**
 * Moves the drafts of `owner`, a tracing or a measurement, from its location to a new one, so that
 * saving a draft does not undo the change. A draft that is already at another location stays there.
 */
export function relocateTracingDrafts(transaction, owner, { location, locationLabel = '' }) {
  return transaction.execute(
    `UPDATE drafts
    SET content = json_set(content, '$.document.location', ?, '$.document.locationLabel', ?)
    WHERE ? IN (id, content ->> '$.document.measurementId')
      AND content ->> '$.document.location' = ?`,
    [location, locationLabel, owner.id, owner.location],
  );
}

/**
 * A draft is the unsaved state of a form, keyed by the id of the record that it will save. A
 * `visit` draft belongs to a horse and a `tracing` draft to a photo.
 */
export function createDraftRepository(database) {
  /** Resolves to the draft of `recordId` or, without one, the parent's latest of a new record. */
  async function findDraft(recordId, parentColumnName, parentId) {
    const [draft] = await (recordId
      ? selectDrafts(database, 'drafts.id = ?', [recordId])
      : selectDrafts(database, `drafts.${parentColumnName} = ? AND ${IS_NEW_RECORD}`, [parentId]));
    return draft ?? null;
  }

  return {
    list: () => selectDrafts(database, 'TRUE'),

    findForVisit: ({ horseId, visitId }) => findDraft(visitId, 'horseId', horseId),

    findForTracing: ({ photoId, tracingId }) => findDraft(tracingId, 'photoId', photoId),

    save: ({ id, kind, horseId = null, photoId = null, content }) =>
      database.runTransaction(async transaction => {
        await transaction.execute(
          `INSERT OR REPLACE INTO drafts (id, kind, horseId, photoId, content, updatedAt)
          VALUES (?, ?, ?, ?, ?, ?)`,
          [id, kind, horseId, photoId, JSON.stringify(content), new Date().toISOString()],
        );
      }),

    delete: draftId =>
      database.runTransaction(async transaction => {
        await deleteRecord(transaction, 'drafts', draftId);
      }),
  };
}
