/** Points each visit of the horse at the latest earlier one. */
export function relinkPreviousVisits(transaction, horseId) {
  return transaction.execute(
    `UPDATE visits SET previousVisitId = ordered.previousVisitId
    FROM (
      SELECT id, lag(id) OVER (ORDER BY visitDate, createdAt, id) AS previousVisitId
      FROM visits WHERE horseId = ?
    ) AS ordered
    WHERE visits.id = ordered.id AND visits.previousVisitId IS NOT ordered.previousVisitId`,
    [horseId],
  );
}
