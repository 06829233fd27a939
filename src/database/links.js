import {v5 as createNameBasedId} from 'uuid';
import {MAX_COUNTED_LINKS} from '../utils/limits';
import {foldText} from '../utils/search_text';
import {deleteRecords, getRecord, saveRecords, selectRecords} from './records';
import {VISIBLE_DOCUMENT} from './sql';

/** Selects from the entries of manual links and of visible documents. Append AND terms. */
export const VISIBLE_LINK_ENTRIES = `FROM linkEntries
  LEFT JOIN documents ON documents.id = linkEntries.documentId
  WHERE (linkEntries.documentId IS NULL OR (documents.id IS NOT NULL AND ${VISIBLE_DOCUMENT}))`;

export const LINK_ENTRY_COLUMNS = `linkEntries.id, url, linkEntries.title, status,
  linkEntries.dayDate, documentId, blockId, linkEntries.createdAt, displayTitle AS documentTitle`;

/** Every device derives the same id for a link. `documentId` is null for a manual one. */
export const getLinkId = ({documentId, url}) =>
  // encodeURIComponent inside uuid throws on a lone surrogate, which JSON escapes.
  createNameBasedId(JSON.stringify([documentId, url]), createNameBasedId.URL);

/** Lists entries, newest first. Every word of `filter` must occur in the title or URL. */
export function listLinks(reader, {status, filter = '', limit, offset = 0}) {
  const words = foldText(filter).split(/\s+/).filter(Boolean).slice(0, 32);
  return reader.getAll(
    `SELECT ${LINK_ENTRY_COLUMNS} ${VISIBLE_LINK_ENTRIES}
     ${status ? 'AND status = ?' : ''}
     ${'AND instr(searchText, ?) '.repeat(words.length)}
     ORDER BY linkEntries.createdAt DESC, linkEntries.rowid DESC LIMIT ? OFFSET ?`,
    [...(status ? [status] : []), ...words, limit, offset],
  );
}

/** Counts links to see, up to one more than MAX_COUNTED_LINKS. */
export async function countLinksToSee(reader) {
  const {count} = await reader.getFirst(
    `SELECT count(*) AS count FROM (
       SELECT 1 ${VISIBLE_LINK_ENTRIES} AND status = 'toSee' LIMIT ${MAX_COUNTED_LINKS + 1})`,
  );
  return count;
}

/** Adds a manual link. Returns `{link, isNew}`; a URL added before returns that link. */
export async function addManualLink(transaction, {url, title}) {
  const [existing] = await selectRecords(
    transaction,
    'link',
    'WHERE documentId IS NULL AND url = ?',
    [url],
  );
  if (existing) {
    return {link: existing, isNew: false};
  }
  const link = {
    id: getLinkId({documentId: null, url}),
    source: 'manual',
    url,
    title: title || null,
    status: 'toSee',
    createdAt: transaction.now,
    updatedAt: transaction.now,
  };
  await saveRecords(transaction, 'link', [link]);
  return {link, isNew: true};
}

/** Sets `status` or `dayDate` of the link behind a list entry. */
export async function updateLink(transaction, entry, fields) {
  const {documentId, url} = entry;
  const id = documentId ? getLinkId(entry) : entry.id;
  const link = (await getRecord(transaction, 'link', id)) ?? {
    id,
    source: documentId ? 'auto' : 'manual',
    url,
    documentId,
    status: 'toSee',
    createdAt: entry.createdAt,
  };
  await saveRecords(transaction, 'link', [
    {...link, ...fields, updatedAt: transaction.now},
  ]);
}

/** Deletes a manual link and returns its record, which restoreManualLink takes. */
export async function deleteManualLink(transaction, id) {
  const [link] = await deleteRecords(transaction, 'link', [id]);
  return link;
}

export const restoreManualLink = (transaction, link) =>
  saveRecords(transaction, 'link', [{...link, updatedAt: transaction.now}]);
