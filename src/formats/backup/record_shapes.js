// A backup is a file that anyone can edit, so each record is checked before it
// reaches the database. The checks cover what screens rely on: types and ranges.
import {generateKeyBetween} from 'fractional-indexing';
import {MAX_LIST_INDENT} from '../../utils/limits';
import {PAGE_KINDS} from './layout';

// The range of a JavaScript Date.
const MAX_TIME = 8.64e15;

const isText = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isTime = value => Number.isFinite(value) && Math.abs(value) <= MAX_TIME;
const isSize = value => Number.isFinite(value) && value >= 0;
const matchPattern = pattern => value => isText(value) && pattern.test(value);
const matchOneOf =
  (...values) =>
  value =>
    values.includes(value);
const matchRange = (min, max) => value =>
  Number.isInteger(value) && value >= min && value <= max;
const matchList = isValid => value =>
  Array.isArray(value) && value.every(isValid);
const allowAbsent = isValid => value =>
  value === null || value === undefined || isValid(value);

function matchFields(shape) {
  const names = Object.keys(shape);
  return value =>
    typeof value === 'object' &&
    value !== null &&
    names.every(name => shape[name](value[name]));
}

const isId = matchPattern(/^[\w-]{1,100}$/);
const isDay = matchPattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const isWebUrl = matchPattern(/^https?:\/\/./);

// The editor could insert no block beside a key that the library refuses.
function isSortKey(value) {
  try {
    return (
      /^[\dA-Za-z]+$/.test(value) &&
      isText(value) &&
      Boolean(generateKeyBetween(value, null))
    );
  } catch {
    return false;
  }
}

const TEXT = {text: isText};
const LIST_ITEM = {
  ...TEXT,
  indent: allowAbsent(matchRange(0, MAX_LIST_INDENT)),
};
const COMPLETION = {
  checked: allowAbsent(isBoolean),
  completedAt: allowAbsent(isTime),
};
const isStroke = matchFields({
  color: isText,
  width: isSize,
  points: matchList(Number.isFinite),
});

const CONTENT_CHECKS = new Map(
  Object.entries({
    paragraph: TEXT,
    quote: TEXT,
    heading: {...TEXT, level: matchRange(1, 3)},
    bullet: LIST_ITEM,
    dash: LIST_ITEM,
    numbered: LIST_ITEM,
    checklist: {...LIST_ITEM, ...COMPLETION, cleared: allowAbsent(isBoolean)},
    task: {...TEXT, ...COMPLETION, dueDay: allowAbsent(isDay)},
    code: {...TEXT, language: allowAbsent(isText)},
    formula: TEXT,
    image: {
      ...TEXT,
      attachmentId: isId,
      width: allowAbsent(isSize),
      height: allowAbsent(isSize),
    },
    drawing: {
      attachmentId: isId,
      strokes: matchList(isStroke),
      width: isSize,
      height: isSize,
    },
    file: {...TEXT, attachmentId: isId},
    docLink: {...TEXT, targetId: isId},
    webCard: {
      ...TEXT,
      url: isWebUrl,
      kind: matchOneOf('doc', 'sheet', 'driveFolder', 'video', 'page'),
    },
  }).map(([type, shape]) => [type, matchFields(shape)]),
);

export const BLOCK_TYPES = [...CONTENT_CHECKS.keys()];

const RECORD = {id: isId, updatedAt: isTime};
const hasBlockFields = matchFields({...RECORD, sortKey: isSortKey});
const isBlock = block =>
  hasBlockFields(block) &&
  Boolean(CONTENT_CHECKS.get(block.type)?.(block.content));

const matchLink = source =>
  matchFields({
    ...RECORD,
    source: matchOneOf(source),
    url: isWebUrl,
    title: allowAbsent(isText),
    status: matchOneOf('toSee', 'seen'),
    dayDate: allowAbsent(isDay),
    documentId: source === 'auto' ? isId : matchOneOf(null),
    createdAt: isTime,
  });

const isDocument = matchFields({
  ...RECORD,
  title: isText,
  folderId: allowAbsent(isId),
  isExample: isBoolean,
  isFavorite: isBoolean,
  favoriteSortKey: allowAbsent(isSortKey),
  tags: matchList(isText),
  dayDate: allowAbsent(isDay),
  createdAt: isTime,
  deletedAt: allowAbsent(isTime),
  openedAt: allowAbsent(isTime),
  version: allowAbsent(isSize),
});

const isAttachment = matchFields({
  ...RECORD,
  kind: matchOneOf('image', 'drawing', 'file'),
  fileName: isText,
  mime: isText,
  sizeBytes: isSize,
});

const isFolder = matchFields({
  ...RECORD,
  name: isText,
  parentId: allowAbsent(isId),
  createdAt: isTime,
});
const isManualLink = matchLink('manual');
const isCollectedLink = matchLink('auto');

/** The check for one record, by record type. Sync applies it to pulled records. */
export const RECORD_CHECKS = {
  folder: isFolder,
  document: isDocument,
  block: isBlock,
  attachment: isAttachment,
  link: link => isManualLink(link) || isCollectedLink(link),
};

/** The check for each list of a document bundle's records. */
export const BUNDLE_CHILD_CHECKS = {
  blocks: isBlock,
  attachments: isAttachment,
  links: isCollectedLink,
};

/** The check for one element of a page, by page kind. It leaves out a bundle's children. */
export const PAGE_RECORD_CHECKS = {
  folders: isFolder,
  documents: matchFields({
    document: isDocument,
    blocks: Array.isArray,
    attachments: Array.isArray,
    links: Array.isArray,
  }),
  links: isManualLink,
};

export const isManifest = matchFields({
  version: Number.isInteger,
  createdAt: isTime,
  part: allowAbsent(
    matchFields({
      number: matchRange(1, Infinity),
      count: matchRange(2, Infinity),
    }),
  ),
  pageCounts: matchFields(
    Object.fromEntries(PAGE_KINDS.map(kind => [kind, matchRange(0, Infinity)])),
  ),
  profile: matchFields({name: isText}),
});
