import {getEnv} from 'mobx-state-tree';
import {createDocuments} from '../../src/database/documents';
import {createFolder} from '../../src/database/folders';
import {yieldToScreen} from '../../src/utils/scheduling';

// Few large commits: each one rewrites most index pages, which is slow in a browser.
const BATCH_SIZE = 5000;
const MAX_AGE_MS = 3 * 365 * 24 * 60 * 60 * 1000;
const FOLDER_NAMES = [
  'Archive',
  'Journal',
  'Projects',
  'Recipes',
  'Research',
  'Travel',
];
const TAGS = [
  'idea',
  'work',
  'home',
  'travel',
  'study',
  'food',
  'draft',
  'weekly',
];
const WORDS =
  `river garden lecture budget harbor window lemon station museum letter
  morning ticket recipe meeting forest bridge winter market sketch chapter island kitchen
  quiet bright early simple yellow narrow café résumé straße łódka библиотека поезд
  東京 地図 바다 图书馆`.split(/\s+/);

/** A Park-Miller generator, so that one seed always gives the same library. */
function createRandom(seed) {
  let state = seed;
  const getInteger = limit => {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * limit);
  };
  const pickItem = items => items[getInteger(items.length)];
  const buildSentence = wordCount =>
    Array.from({length: wordCount}, () => pickItem(WORDS))
      .join(' ')
      .replace(/^./, letter => letter.toUpperCase());
  return {getInteger, pickItem, buildSentence};
}

function buildDraft(
  {getInteger, pickItem, buildSentence},
  {index, folderIds, now},
) {
  const updatedAt = now - getInteger(MAX_AGE_MS);
  const link = index % 10 === 0 ? ` example.org/page/${index}` : '';
  return {
    title: `${buildSentence(2)} ${index + 1}`,
    folderId: pickItem(folderIds),
    tags: [
      ...new Set(Array.from({length: getInteger(3)}, () => pickItem(TAGS))),
    ],
    isFavorite: index % 250 === 0,
    createdAt: updatedAt - getInteger(MAX_AGE_MS),
    updatedAt,
    blocks: [
      {type: 'paragraph', content: {text: `${buildSentence(24)}.${link}`}},
      ...Array.from({length: getInteger(4)}, () => ({
        type: index % 3 === 0 ? 'checklist' : 'paragraph',
        content: {text: buildSentence(6)},
      })),
    ],
  };
}

/** Adds `documentCount` generated documents, regardless of the free limit. */
export async function loadLargeLibrary(
  store,
  {documentCount = 10000, isSingleFolder = false, seed = 2027} = {},
) {
  const {database} = getEnv(store);
  const random = createRandom(seed);
  const now = database.getTime();
  const folderIds = isSingleFolder ? [] : [null];
  for (const name of FOLDER_NAMES.slice(0, isSingleFolder ? 1 : undefined)) {
    const {id} = await database.write(transaction =>
      createFolder(transaction, {name}),
    );
    folderIds.push(id);
  }
  for (let offset = 0; offset < documentCount; offset += BATCH_SIZE) {
    const drafts = Array.from(
      {length: Math.min(BATCH_SIZE, documentCount - offset)},
      (_, index) => buildDraft(random, {index: offset + index, folderIds, now}),
    );
    await database.write(transaction =>
      createDocuments(transaction, drafts, {isSubscribed: true}),
    );
    await yieldToScreen();
  }
}
