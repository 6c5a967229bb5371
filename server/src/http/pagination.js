import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import sql, { empty } from 'sql-template-tag';

// Lists are sorted newest first by a timestamptz(3) column and an id. A cursor is "<epoch ms>_<id>".
const CURSOR_PATTERN = /^(-?\d{1,13})_([1-9]\d{0,17})$/;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** Parses a cursor to `{time, id}`. */
export const cursorField = Joi.string()
  .empty('')
  .custom((cursor, helpers) => {
    const match = CURSOR_PATTERN.exec(cursor);
    return match
      ? { time: new Date(Number(match[1])), id: match[2] }
      : helpers.message('Page must be the nextPage value of an earlier reply.');
  });

export const pageQuerySchema = Joi.object({ page: cursorField });

/** Returns an `AND …` clause that selects the rows after `cursor`, or nothing without one. */
export function buildCursorClause(cursor, timeColumn, idColumn) {
  return cursor ? sql`AND (${timeColumn}, ${idColumn}) < (${cursor.time}, ${cursor.id})` : empty;
}

/** Builds `{items, nextPage}` from up to `PAGE_QUERY_LIMIT` rows sorted by `timeKey` and `id`. */
export function buildPage(rows, timeKey) {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > PAGE_SIZE;
  return { items, nextPage: hasNextPage ? `${lastItem[timeKey].getTime()}_${lastItem.id}` : null };
}
