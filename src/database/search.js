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

// One row per document that holds the term. Chunk index 0 is the title.
const TERM_MATCHES = `SELECT rowid / 256 AS documentRowId, min(rowid % 256) = 0 AS isInTitle
  FROM search WHERE search MATCH ? GROUP BY 1`;
const GLOB_SEPARATOR = '[^a-z0-9\u0080-\u{10ffff}]';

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
  const matches =
    terms.length === 1
      ? TERM_MATCHES
      : `SELECT documentRowId, sum(isInTitle) AS isInTitle
         FROM (${terms.map(() => TERM_MATCHES).join(' UNION ALL ')})
         GROUP BY 1 HAVING count(*) = ${terms.length}`;
  return database.read(reader =>
    selectDocumentRows(
      reader,
      `SELECT ${DOCUMENT_ROW_COLUMNS} FROM (
         SELECT documentRowId, isInTitle FROM (${matches})
         CROSS JOIN documents ON documents.rowId = documentRowId WHERE ${VISIBLE_DOCUMENT}
         ORDER BY isInTitle DESC, updatedAt DESC, documentRowId DESC LIMIT ? OFFSET ?
       ) CROSS JOIN documents ON documents.rowId = documentRowId
       ORDER BY isInTitle DESC, updatedAt DESC, documentRowId DESC`,
      [...terms.map(tokens => `"${tokens.join(' ')}"*`), limit, offset],
    ),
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
