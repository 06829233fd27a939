import {getBlockPlainText} from '../utils/block_types';
import {indexById} from '../utils/collections';
import {
  buildSnippet,
  buildTermPattern,
  highlightMatches,
} from '../utils/search_highlights';
import {parseQuery} from '../utils/search_text';
import {getRecords} from './records';
import {updateSearchIndex} from './search_index';
import {JSON_LIST, VISIBLE_DOCUMENT} from './sql';

const BLOCK_TEXT = "lower(coalesce(searchText, content ->> 'text'))";
const GLOB_SEPARATOR = '[^a-z0-9\u0080-\u{10ffff}]';

const TITLE_MATCHES = 'SELECT rowid FROM titleSearch WHERE titleSearch MATCH ?';
const CHUNK_MATCHES = 'SELECT rowid / 256 FROM search WHERE search MATCH ?';

// The inner query sorts row ids, so that only the rows returned are read in full.
async function selectLatestMatches(reader, matches, params, limit) {
  const rows = await reader.getAll(
    `SELECT id, displayTitle, preview, folderId, tags, updatedAt FROM documents WHERE rowId IN (
       SELECT rowId FROM documents INDEXED BY documentDates
       WHERE rowId IN (${matches}) AND ${VISIBLE_DOCUMENT}
       ORDER BY updatedAt DESC, rowId LIMIT ?
     ) ORDER BY updatedAt DESC, rowId`,
    [...params, limit],
  );
  return rows.map(row => Object.assign(row, {tags: JSON.parse(row.tags)}));
}

/**
 * Returns up to `limit` documents that hold every term of `query`: those
 * whose title holds them all, then the others, each by latest update.
 */
export async function searchDocuments(database, query, {limit}) {
  const phrases = parseQuery(query).map(tokens => `"${tokens.join(' ')}"*`);
  if (phrases.length === 0) {
    return [];
  }
  await updateSearchIndex(database);
  return database.read(async reader => {
    const titleRows = await selectLatestMatches(
      reader,
      TITLE_MATCHES,
      [phrases.join(' ')],
      limit,
    );
    if (titleRows.length === limit) {
      return titleRows;
    }
    // Each term matches on its own, because terms may lie in different chunks.
    const matches = phrases.map(() => CHUNK_MATCHES).join(' INTERSECT ');
    const rows = await selectLatestMatches(reader, matches, phrases, limit);
    return [...indexById([...titleRows, ...rows]).values()].slice(0, limit);
  });
}

// Returns, for each document, its first block with the most terms.
async function findMatchingBlocks(reader, documentIds, terms) {
  // instr rules out most blocks, for which GLOB is several times slower.
  const matchesTerm = `iif(instr(${BLOCK_TEXT}, ?), ' ' || ${BLOCK_TEXT} GLOB ?, 0)`;
  const rows = await reader.getAll(
    `SELECT (
       SELECT id FROM (
         SELECT id, sortKey, ${terms.map(() => matchesTerm).join(' + ')} AS termCount
         FROM blocks WHERE documentId = documents.id
       ) WHERE termCount > 0 ORDER BY termCount DESC, sortKey LIMIT 1
     ) AS blockId FROM documents WHERE id IN ${JSON_LIST}`,
    [
      ...terms.flatMap(tokens => [
        tokens[0],
        `*${GLOB_SEPARATOR}${tokens.join(GLOB_SEPARATOR)}*`,
      ]),
      JSON.stringify(documentIds),
    ],
  );
  const blocks = await getRecords(
    reader,
    'block',
    rows.map(row => row.blockId),
  );
  return new Map(blocks.map(block => [block.documentId, block]));
}

/** Adds `titleSegments`, `snippetSegments` and the matching `blockId` to search results. */
export async function addSnippets(reader, documents, query) {
  if (documents.length === 0) {
    return [];
  }
  const terms = parseQuery(query);
  const pattern = buildTermPattern(terms);
  const blocks = await findMatchingBlocks(
    reader,
    documents.map(document => document.id),
    terms,
  );
  return documents.map(document => {
    const block = blocks.get(document.id);
    const text = block
      ? [getBlockPlainText(block), block.content.url].filter(Boolean).join(' ')
      : document.preview;
    return {
      ...document,
      blockId: block?.id,
      titleSegments: highlightMatches(document.displayTitle, pattern),
      snippetSegments: buildSnippet(text, pattern),
      tagSegments: highlightMatches(
        document.tags.map(tag => `#${tag}`).join(' '),
        pattern,
      ),
    };
  });
}
