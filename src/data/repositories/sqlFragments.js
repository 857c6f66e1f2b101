import { LOCATIONS } from '../../domain/validation/enums';
import { foldSearchText } from '../../domain/validation/foldSearchText';

const MAX_SEARCH_WORD_COUNT = 20;

/** The order of a horse's timeline. `id` breaks ties between visits created in one millisecond. */
export const NEWEST_VISIT_FIRST = 'visits.visitDate DESC, visits.createdAt DESC, visits.id DESC';

export const FRONT_TRACING_FIRST = `CASE tracings.location
  ${LOCATIONS.map((location, index) => `WHEN '${location}' THEN ${index}`).join(' ')}
  END, tracings.rowid`;

/**
 * Returns the condition that each word of `searchText` occurs in one of `columnNames`. It uses
 * `instr`, which has no wildcard characters.
 */
export function getSearchCondition(searchText, columnNames) {
  const words = foldSearchText(searchText).split(' ', MAX_SEARCH_WORD_COUNT).filter(Boolean);
  const wordSql = `(${columnNames.map(columnName => `instr(${columnName}, ?)`).join(' OR ')})`;
  return {
    sql: ['TRUE', ...words.map(() => wordSql)].join(' AND '),
    params: words.flatMap(word => columnNames.map(() => word)),
  };
}
