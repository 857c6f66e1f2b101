import { getDistinctLocations } from '../../domain/geometry';
import { SADDLE_FIELDS } from '../../domain/saddleFields';
import { getFieldsSql, queryRow, queryRows, selectRecords } from './records';
import { FRONT_TRACING_FIRST, NEWEST_VISIT_FIRST } from './sqlFragments';

const SADDLE_COLUMNS = SADDLE_FIELDS.join(', ');

/** The reads of the visit repository. */
export function createVisitQueries(database) {
  const selectOfVisit = (tableName, visitId, orderSql) =>
    selectRecords(database, tableName, `WHERE visitId = ? ORDER BY ${orderSql}`, [visitId]);

  return {
    async get(visitId) {
      // Queued together, so that no transaction commits between them.
      const [visit, measurements, adjustments, photos, tracings] = await Promise.all([
        queryRow(
          database,
          `SELECT ${getFieldsSql('visits')}, horses.name AS horseName
          FROM visits JOIN horses ON horses.id = visits.horseId WHERE visits.id = ?`,
          [visitId],
        ),
        selectOfVisit('measurements', visitId, 'sortIndex, rowid'),
        selectOfVisit('adjustments', visitId, 'sortIndex, rowid'),
        selectOfVisit('photos', visitId, 'rowid'),
        selectOfVisit('tracings', visitId, FRONT_TRACING_FIRST),
      ]);
      return visit && { ...visit, measurements, adjustments, photos, tracings };
    },

    async listTimeline(horseId) {
      const rows = await queryRows(
        database,
        `SELECT ${getFieldsSql('visits')},
          (SELECT count(*) FROM tracings WHERE visitId = visits.id) AS tracingCount,
          (SELECT count(*) FROM photos WHERE visitId = visits.id) AS photoCount,
          (
            SELECT json_group_array(kind ORDER BY sortIndex) FROM adjustments
            WHERE visitId = visits.id
          ) AS adjustmentKinds
        FROM visits WHERE horseId = ? ORDER BY ${NEWEST_VISIT_FIRST}`,
        [horseId],
      );
      return rows.map(row => ({
        ...row,
        adjustmentKinds: [...new Set(JSON.parse(row.adjustmentKinds))],
      }));
    },

    listAdjustments: horseId =>
      queryRows(
        database,
        `SELECT ${getFieldsSql('adjustments')}, visitDate, ${SADDLE_COLUMNS}
        FROM visits JOIN adjustments ON adjustments.visitId = visits.id
        WHERE horseId = ? ORDER BY performedAt DESC, ${NEWEST_VISIT_FIRST}, sortIndex`,
        [horseId],
      ),

    /**
     * Resolves to the horse's saddles, last seen first. A saddle keeps its identity when its tree
     * is altered, so each has the tree width of its latest visit.
     */
    listSaddles: horseId =>
      queryRows(
        database,
        `SELECT ${SADDLE_COLUMNS} FROM (
          SELECT *, row_number() OVER (
            PARTITION BY lower(saddleMake), lower(saddleModel), lower(saddleSize)
            ORDER BY ${NEWEST_VISIT_FIRST}
          ) AS recency
          FROM visits
          WHERE horseId = ? AND saddleMake || saddleModel || saddleSize || treeWidth != ''
        ) AS visits
        WHERE recency = 1 ORDER BY ${NEWEST_VISIT_FIRST}`,
        [horseId],
      ),

    /** Resolves to the horse's distinct labels of `other` locations, last used first. */
    async listLocationLabels(horseId) {
      const selectLabels = tableName => `SELECT location, locationLabel, visitDate
        FROM visits JOIN ${tableName} ON ${tableName}.visitId = visits.id
        WHERE horseId = ?1 AND location = 'other' AND locationLabel != ''`;
      const rows = await queryRows(
        database,
        `${selectLabels('measurements')} UNION ${selectLabels('tracings')} ORDER BY visitDate DESC`,
        [horseId],
      );
      return getDistinctLocations(rows).map(row => row.locationLabel);
    },
  };
}
