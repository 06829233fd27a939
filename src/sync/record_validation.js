import {INLINE_TEXT_TYPES} from '../utils/block_types';

const isString = value => typeof value === 'string';
const isBoolean = value => typeof value === 'boolean';
const isNumber = Number.isFinite;
const isWebUrl = value => isString(value) && /^https?:\/\//i.test(value);
const allowNull = isValid => value => value == null || isValid(value);
const createEnumCheck = values => value => values.includes(value);

const EMBED_CHECKS = {
  code: content => isString(content.text),
  formula: content => isString(content.text),
  image: content => isString(content.attachmentId),
  drawing: content =>
    isString(content.attachmentId) && Array.isArray(content.strokes),
  file: content => isString(content.attachmentId),
  docLink: content => isString(content.targetId),
  webCard: content => isWebUrl(content.url),
};

function isValidContent(content, {type}) {
  if (!content || !allowNull(isString)(content.text)) {
    return false;
  }
  return INLINE_TEXT_TYPES.has(type)
    ? isString(content.text)
    : Object.hasOwn(EMBED_CHECKS, type) && EMBED_CHECKS[type](content);
}

const CHECKS_BY_TYPE = {
  folder: {name: isString, parentId: allowNull(isString), createdAt: isNumber},
  document: {
    title: isString,
    folderId: allowNull(isString),
    isExample: isBoolean,
    isFavorite: isBoolean,
    favoriteSortKey: allowNull(isString),
    tags: tags => Array.isArray(tags) && tags.every(isString),
    dayDate: allowNull(isString),
    createdAt: isNumber,
    deletedAt: allowNull(isNumber),
  },
  block: {documentId: isString, sortKey: isString, content: isValidContent},
  attachment: {
    documentId: isString,
    kind: isString,
    fileName: isString,
    mime: isString,
    sizeBytes: isNumber,
  },
  link: {
    source: createEnumCheck(['manual', 'auto']),
    url: isWebUrl,
    title: allowNull(isString),
    status: createEnumCheck(['toSee', 'seen']),
    dayDate: allowNull(isString),
    documentId: allowNull(isString),
    createdAt: isNumber,
  },
};

/** True when the envelope of a pulled record is one that this version writes. */
export const isKnownRecord = ({type, writeIds}) =>
  Object.hasOwn(CHECKS_BY_TYPE, type) &&
  Array.isArray(writeIds) &&
  writeIds.every(isString);

/** True when the app can store and show `fields`. A tombstone's null is valid. */
export const isValidFields = (type, fields) =>
  fields === null ||
  (isNumber(fields?.updatedAt) &&
    Object.entries(CHECKS_BY_TYPE[type]).every(([key, isValid]) =>
      isValid(fields[key], fields),
    ));
