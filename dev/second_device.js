import {generateKeyBetween} from 'fractional-indexing';
import {RECORD_SCHEMA_VERSION} from '../src/sync/record_fields';
import {compareBlocks, INLINE_TEXT_TYPES} from '../src/utils/block_types';
import {createMemoryFiles} from '../test/fakes/memory_files';
import {createFakeSyncStore} from '../test/fakes/sync_store';

async function pullLiveRecords(store) {
  const records = [];
  let page = {cursor: null, hasMore: true};
  while (page.hasMore) {
    page = await store.pull(page.cursor);
    records.push(...page.records.filter(record => record.fields));
  }
  return records;
}

const createRecord = (type, fields) => ({
  id: crypto.randomUUID(),
  type,
  schemaVersion: RECORD_SCHEMA_VERSION,
  serverTag: null,
  writeIds: [],
  fields: {...fields, updatedAt: Date.now()},
});

const createParagraph = (documentId, previousSortKey, text) =>
  createRecord('block', {
    documentId,
    sortKey: generateKeyBetween(previousSortKey, null),
    type: 'paragraph',
    content: {text},
  });

const updateRecord = (record, fields) => ({
  ...record,
  fields: {...record.fields, ...fields, updatedAt: Date.now()},
});

function findBlock(blocks, isMatch, description) {
  const block = blocks.find(({fields}) => isMatch(fields));
  if (!block) {
    throw new Error(`The document has no ${description}`);
  }
  return block;
}

export function buildNewDocument() {
  const document = createRecord('document', {
    title: 'From the other device',
    tags: [],
    isExample: false,
    isFavorite: false,
    createdAt: Date.now(),
  });
  return [
    document,
    createParagraph(document.id, null, 'This arrived through iCloud.'),
  ];
}

/** Each takes the server's `{document, blocks, children}`, and returns the records to push. */
export const DOCUMENT_EDITS = {
  'Edit the first block': ({document, blocks}) => {
    const block = findBlock(
      blocks,
      ({type}) => INLINE_TEXT_TYPES.has(type),
      'text block',
    );
    const {content} = block.fields;
    return [
      updateRecord(document),
      updateRecord(block, {
        content: {...content, text: `${content.text} Added on the iPad.`},
      }),
    ];
  },
  'Edit the title': ({document}) => [
    updateRecord(document, {title: `${document.fields.title} (iPad)`}),
  ],
  'Add a paragraph': ({document, blocks}) => [
    updateRecord(document),
    createParagraph(
      document.id,
      blocks.at(-1)?.fields.sortKey ?? null,
      'Written on the iPad.',
    ),
  ],
  'Check an item': ({document, blocks}) => {
    const block = findBlock(
      blocks,
      ({type, content}) => type === 'checklist' && !content.checked,
      'unchecked item',
    );
    const content = {
      ...block.fields.content,
      checked: true,
      completedAt: Date.now(),
    };
    return [updateRecord(document), updateRecord(block, {content})];
  },
  'Move to Trash': ({document}) => [
    updateRecord(document, {deletedAt: Date.now()}),
  ],
  'Delete forever': ({document, children}) =>
    [document, ...children].map(record => ({
      ...record,
      fields: null,
      assetPath: null,
      isPurged: true,
    })),
};

/** Returns the argument of DOCUMENT_EDITS for `documentId`. */
export function selectDocument(records, documentId) {
  const document = records.find(record => record.id === documentId);
  if (!document) {
    throw new Error('Open a document that has synced');
  }
  const children = records.filter(
    record => record.fields.documentId === documentId,
  );
  const blocks = children
    .filter(record => record.type === 'block')
    .sort((first, second) =>
      compareBlocks({...first, ...first.fields}, {...second, ...second.fields}),
    );
  return {document, blocks, children};
}

/** Plays an always-online device of the same account: pulls, then pushes `buildRecords(records)`. */
export async function playSecondDevice({cloud, accountId}, buildRecords) {
  const store = createFakeSyncStore({
    files: createMemoryFiles(),
    cloud,
    accountId,
  });
  if ((await store.available()) === null) {
    throw new Error('Sign in to iCloud first');
  }
  const results = await store.push(buildRecords(await pullLiveRecords(store)));
  const failure = results.find(result => result.status !== 'saved');
  if (failure) {
    throw new Error(`iCloud answered ${failure.code ?? failure.status}`);
  }
}
