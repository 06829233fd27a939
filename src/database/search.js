import {getBlockPlainText} from '../utils/block_types';
import {
  buildSnippet,
  buildTermPattern,
  highlightMatches,
} from '../utils/search_highlights';
import {parseQuery} from '../utils/search_text';
import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {getRecords} from './records';
import {updateSearchIndex} from './search_index';
import {JSON_LIST, VISIBLE_DOCUMENT} from './sql';

const GLOB_SEPARATOR = '[^a-z0-9\u0080-\u{10ffff}]';

// Each term matches chunks on its own, because the terms may lie in different
// chunks of one document. Only the rows of the page are read in full.
function buildSearchSql(termCount) {
  const joinTerms = (buildSql, separator) =>
    Array.from({length: termCount}, (_, index) =>
      buildSql(`term${index}`),
    ).join(separator);
  const selectChunks = term =>
    `${term} AS MATERIALIZED (SELECT rowid AS chunkId FROM search WHERE search MATCH ?)`;
  const selectDocuments = term => `SELECT chunkId / 256 FROM ${term}`;
  const matchTitle = term =>
    `(rowId IN (${selectDocuments(term)} WHERE chunkId % 256 = 0))`;
  return `WITH ${joinTerms(selectChunks, ', ')}, page AS (
      SELECT rowId AS documentRowId, ${joinTerms(matchTitle, ' + ')} AS titleTermCount FROM documents
      WHERE rowId IN (${joinTerms(selectDocuments, ' INTERSECT ')}) AND ${VISIBLE_DOCUMENT}
      ORDER BY titleTermCount DESC, updatedAt DESC, rowId LIMIT ? OFFSET ?
    )
    SELECT ${DOCUMENT_ROW_COLUMNS} FROM page CROSS JOIN documents ON rowId = documentRowId
    ORDER BY titleTermCount DESC, updatedAt DESC, rowId`;
}

/**
 * Returns the document rows that hold every term of `query`: the most terms in
 * the title first, then the most recently updated.
 */
export async function searchDocuments(database, query, {limit, offset = 0}) {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [];
  }
  await updateSearchIndex(database);
  const phrases = terms.map(tokens => `"${tokens.join(' ')}"*`);
  return database.read(reader =>
    selectDocumentRows(reader, buildSearchSql(terms.length), [
      ...phrases,
      limit,
      offset,
    ]),
  );
}

// Returns, for each document, its first block with the most terms.
async function findMatchingBlocks(reader, documentIds, terms) {
  const termCount = terms
    .map(
      () => "(' ' || lower(coalesce(searchText, content ->> 'text')) GLOB ?)",
    )
    .join(' + ');
  const rows = await reader.getAll(
    `SELECT (
       SELECT id FROM (
         SELECT id, sortKey, ${termCount} AS termCount FROM blocks WHERE documentId = documents.id
       ) WHERE termCount > 0 ORDER BY termCount DESC, sortKey LIMIT 1
     ) AS blockId FROM documents WHERE id IN ${JSON_LIST}`,
    [
      ...terms.map(
        tokens => `*${GLOB_SEPARATOR}${tokens.join(GLOB_SEPARATOR)}*`,
      ),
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
