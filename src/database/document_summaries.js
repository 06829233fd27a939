import {getBlockPlainText, LIST_TYPES} from '../utils/block_types';
import {truncateText} from '../utils/limits';
import {buildTitleSortKey} from '../utils/search_text';
import {JSON_LIST} from './sql';

// A summary reads only the start of a document, so its cost is independent of
// the document's length.
const LEADING_BLOCK_COUNT = 8;
const LEADING_TEXT_LENGTH = 400;
const MAX_PREVIEW_LENGTH = 120;
const ILLUSTRATED_TYPES = new Set([
  'checklist',
  'task',
  'image',
  'drawing',
  'formula',
]);

export const SUMMARY_COLUMNS = [
  'displayTitle',
  'titleSortKey',
  'preview',
  'leadingType',
];

const isSummarized = ({type, content}) =>
  !content.cleared && !(type === 'paragraph' && content.text === '');

function getLine({type, content}) {
  const text = truncateText(content.text ?? '', LEADING_TEXT_LENGTH);
  return type === 'formula'
    ? ''
    : getBlockPlainText({type, content: {text}}).replace(/\s+/g, ' ').trim();
}

/** Returns the SUMMARY_COLUMNS of a document that starts with `blocks`. */
export function buildSummary(title, blocks) {
  const leadingBlocks = blocks
    .filter(isSummarized)
    .slice(0, LEADING_BLOCK_COUNT);
  let displayTitle = title.trim();
  let preview = '';
  let separator = '';
  for (const block of leadingBlocks) {
    const line = preview.length < MAX_PREVIEW_LENGTH ? getLine(block) : '';
    if (line && !displayTitle) {
      displayTitle = truncateText(line, MAX_PREVIEW_LENGTH);
    } else if (line) {
      preview += separator + line;
      separator = LIST_TYPES.has(block.type) ? ', ' : ' · ';
    }
  }
  return {
    displayTitle,
    titleSortKey: buildTitleSortKey(displayTitle),
    preview: truncateText(preview, MAX_PREVIEW_LENGTH),
    leadingType:
      leadingBlocks.find(({type}) => ILLUSTRATED_TYPES.has(type))?.type ?? null,
  };
}

function buildUpdates(rows) {
  const updates = [];
  for (const row of rows) {
    const blocks = JSON.parse(row.leadingBlocks).map(([type, text]) => ({
      type,
      content: {text},
    }));
    const summary = buildSummary(row.title, blocks);
    if (SUMMARY_COLUMNS.some(column => summary[column] !== row[column])) {
      updates.push([row.id, ...SUMMARY_COLUMNS.map(column => summary[column])]);
    }
  }
  return updates;
}

/** Recomputes what list rows show for each document in `transaction.staleSummaryIds`. */
export async function refreshDocumentSummaries(transaction) {
  if (transaction.staleSummaryIds.size === 0) {
    return;
  }
  // The subquery reads only what buildSummary uses.
  const rows = await transaction.getAll(
    `SELECT id, title, ${SUMMARY_COLUMNS.join(',')}, (
       SELECT json_group_array(json_array(type, substr(text, 1, ${LEADING_TEXT_LENGTH})))
       FROM (
         SELECT type, content ->> 'text' AS text FROM blocks
         WHERE documentId = documents.id AND content ->> 'cleared' IS NOT 1
           AND NOT (type = 'paragraph' AND content ->> 'text' = '')
         ORDER BY sortKey, id LIMIT ${LEADING_BLOCK_COUNT}
       )
     ) AS leadingBlocks
     FROM documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify([...transaction.staleSummaryIds])],
  );
  const updates = buildUpdates(rows);
  if (updates.length === 0) {
    return;
  }
  await transaction.run(
    `UPDATE documents SET displayTitle = value ->> 1, titleSortKey = value ->> 2,
       preview = value ->> 3, leadingType = value ->> 4
     FROM json_each(?) WHERE documents.id = value ->> 0`,
    [JSON.stringify(updates)],
  );
}
