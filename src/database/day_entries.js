// A day entry is a document, task or link on a day. Every query here takes
// ?1 = first day, ?2 = last day and ?3 = today, and reads only that range.
import {
  DOCUMENT_COUNT_COLUMNS,
  DOCUMENT_ROW_COLUMNS,
  selectDocumentRows,
} from './document_rows';
import {LINK_ENTRY_COLUMNS, VISIBLE_LINK_ENTRIES} from './links';
import {VISIBLE_DOCUMENT} from './sql';

const DOCUMENTS = `FROM documents WHERE dayDate BETWEEN ?1 AND ?2 AND ${VISIBLE_DOCUMENT}`;

const TASKS = `FROM blocks CROSS JOIN documents ON documents.id = blocks.documentId
  WHERE type = 'task' AND content ->> 'dueDay' BETWEEN ?1 AND ?2 AND ${VISIBLE_DOCUMENT}`;

// A link that is still To See after its day moves to today. The unary plus
// keeps the planner on the day index.
const LINK_DAY = `iif(+status = 'toSee', max(linkEntries.dayDate, ?3), linkEntries.dayDate)`;
const LINKS = `${VISIBLE_LINK_ENTRIES}
  AND linkEntries.dayDate BETWEEN iif(?3 BETWEEN ?1 AND ?2, '', ?1) AND ?2
  AND ${LINK_DAY} BETWEEN ?1 AND ?2`;

const ENTRIES = `(
  SELECT dayDate AS day, 'document' AS kind, id, displayTitle AS title ${DOCUMENTS}
  UNION ALL SELECT content ->> 'dueDay', 'task', blocks.id, content ->> 'text' ${TASKS}
  UNION ALL SELECT ${LINK_DAY}, 'link', linkEntries.id, coalesce(linkEntries.title, url) ${LINKS})`;

/** Returns [{day, count}] for the days of `range` that have entries. */
export const countDayEntries = (reader, {startDay, endDay}, today) =>
  reader.getAll(`SELECT day, count(*) AS count FROM ${ENTRIES} GROUP BY day`, [
    startDay,
    endDay,
    today,
  ]);

/** Returns [{day, kind, id, title}], at most `limit` for each day of `range`. */
export const listDayEntryTitles = (reader, {startDay, endDay}, today, limit) =>
  reader.getAll(
    `SELECT day, kind, id, title FROM (
       SELECT *, row_number() OVER (PARTITION BY day ORDER BY kind, id) AS position FROM ${ENTRIES}
     ) WHERE position <= ?4`,
    [startDay, endDay, today, limit],
  );

export async function listDayEntries(reader, day, today) {
  const documents = await selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS}, ${DOCUMENT_COUNT_COLUMNS} ${DOCUMENTS} ORDER BY titleSortKey, id`,
    [day, day],
  );
  const tasks = await reader.getAll(
    `SELECT blocks.id, type, documentId, content, displayTitle AS documentTitle ${TASKS}
     ORDER BY titleSortKey, documentId, sortKey`,
    [day, day],
  );
  const links = await reader.getAll(
    `SELECT ${LINK_ENTRY_COLUMNS} ${LINKS} ORDER BY linkEntries.dayDate, linkEntries.createdAt`,
    [day, day, today],
  );
  return {
    documents,
    tasks: tasks.map(task => ({...task, content: JSON.parse(task.content)})),
    links,
  };
}
