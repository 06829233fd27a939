import {getBlockPlainText} from '../utils/block_types';
import {buildSearchText} from '../utils/search_text';

// NULL means that the index reads content.text as it is, which halves the
// storage of ASCII text.
function buildBlockSearchText(block) {
  const {text, url, cleared} = block.content;
  if (cleared) {
    return '';
  }
  const plainText = getBlockPlainText(block);
  const searchText = buildSearchText(url ? `${plainText} ${url}` : plainText);
  return searchText === text ? null : searchText;
}

/**
 * The five synced record types. `syncedFields` travel between devices.
 * `localFields` stay on this one. `encode` and `decode` convert the fields
 * that SQLite cannot store as they are; `encode` also fills `derivedColumns`.
 */
export const RECORD_TYPES = {
  folder: {
    table: 'folders',
    syncedFields: ['name', 'parentId', 'createdAt', 'updatedAt'],
    localFields: ['importId'],
  },
  document: {
    table: 'documents',
    syncedFields: [
      'title',
      'folderId',
      'isExample',
      'isFavorite',
      'favoriteSortKey',
      'tags',
      'dayDate',
      'createdAt',
      'updatedAt',
      'deletedAt',
    ],
    localFields: ['openedAt', 'importId', 'version'],
    derivedColumns: ['searchTitle', 'searchTags'],
    encode: document => ({
      isExample: document.isExample ? 1 : 0,
      isFavorite: document.isFavorite ? 1 : 0,
      tags: JSON.stringify(document.tags),
      version: document.version ?? 1,
      searchTitle: buildSearchText(document.title),
      searchTags: buildSearchText(document.tags.join(' ')),
    }),
    decode: row => ({
      isExample: row.isExample === 1,
      isFavorite: row.isFavorite === 1,
      tags: JSON.parse(row.tags),
    }),
  },
  block: {
    table: 'blocks',
    syncedFields: ['documentId', 'sortKey', 'type', 'content', 'updatedAt'],
    localFields: [],
    derivedColumns: ['searchText'],
    encode: block => ({
      content: JSON.stringify(block.content),
      searchText: buildBlockSearchText(block),
    }),
    decode: row => ({content: JSON.parse(row.content)}),
  },
  attachment: {
    table: 'attachments',
    syncedFields: [
      'documentId',
      'kind',
      'fileName',
      'mime',
      'sizeBytes',
      'localPath',
      'updatedAt',
    ],
    localFields: [],
  },
  link: {
    table: 'links',
    syncedFields: [
      'source',
      'url',
      'title',
      'status',
      'dayDate',
      'documentId',
      'createdAt',
      'updatedAt',
    ],
    localFields: [],
  },
};

export function getRecordFields(type) {
  const {syncedFields, localFields} = RECORD_TYPES[type];
  return ['id', ...syncedFields, ...localFields];
}

/** Converts a row that was selected from the table of `type` into a record, in place. */
export const decodeRecord = (type, row) =>
  Object.assign(row, RECORD_TYPES[type].decode?.(row));
