import {INLINE_TEXT_TYPES} from '../utils/block_types';
import {
  hasSameFields,
  isConflicting,
  mergeFieldGroups,
  mergeText,
  pickFields,
} from './merge_fields';

const CHECK_KEYS = ['checked', 'completedAt', 'cleared'];

/** The content keys that define an embed. They change together. */
export const EMBED_KEYS = [
  'attachmentId',
  'strokes',
  'width',
  'height',
  'url',
  'kind',
  'targetId',
];

const ATTRIBUTE_KEYS_BY_TYPE = {
  heading: ['level'],
  bullet: ['indent'],
  dash: ['indent'],
  numbered: ['indent'],
  checklist: ['indent', ...CHECK_KEYS],
  task: ['checked', 'completedAt', 'dueDay'],
  code: ['language'],
};

const CONTENT_GROUPS = [
  CHECK_KEYS,
  EMBED_KEYS,
  ['level'],
  ['indent'],
  ['dueDay'],
  ['language'],
  ['conflictOf'],
];

const BODY_KEYS = ['type', 'content'];
const EMPTY_BLOCK = {content: {}};

// Content keys mean the same in all types of one family.
const getTypeFamily = ({type}) =>
  INLINE_TEXT_TYPES.has(type) ? 'inline' : type;

const hasContent = ({content}) =>
  Boolean(content.text) || EMBED_KEYS.some(key => content[key]);

/**
 * True when `block` differs from `base` in more than its position. For a
 * conflict copy any write counts, since its text may have lost once more.
 */
export const isBlockEdited = (base, block) =>
  !hasSameFields(
    base,
    block,
    block.content.conflictOf ? [...BODY_KEYS, 'updatedAt'] : BODY_KEYS,
  );

function mergeBodiesWhole(versions) {
  const {winner, loser} = versions;
  if (!isConflicting(versions, BODY_KEYS)) {
    return {body: mergeFieldGroups(versions, [BODY_KEYS]), losingBody: null};
  }
  return {
    body: pickFields(winner, BODY_KEYS),
    losingBody: hasContent(loser) ? pickFields(loser, BODY_KEYS) : null,
  };
}

function mergeBodiesByKey({base, winner, loser}) {
  const contents = {
    base: base.content,
    winner: winner.content,
    loser: loser.content,
  };
  const {type} = mergeFieldGroups({base, winner, loser}, [['type']]);
  const {text, losingText} = mergeText(contents, 'text');
  // The text of a document link is a cached title, which nobody typed.
  const isTextLost = losingText !== null && type !== 'docLink';
  return {
    body: {
      type,
      content: pickFields(
        {...mergeFieldGroups(contents, CONTENT_GROUPS), text},
        ['text', 'conflictOf', ...(ATTRIBUTE_KEYS_BY_TYPE[type] ?? EMBED_KEYS)],
      ),
    },
    losingBody:
      isTextLost || isConflicting(contents, EMBED_KEYS)
        ? pickFields(loser, BODY_KEYS)
        : null,
  };
}

/**
 * Merges two live versions of a block; `base` is null when they share none.
 * Returns its `fields`, and the `losingBody` to keep as a conflict copy, or null.
 */
export function mergeBlock({base, winner, loser}) {
  const versions = {base: base ?? EMPTY_BLOCK, winner, loser};
  const isMergedByKey =
    isConflicting(versions, BODY_KEYS) &&
    getTypeFamily(winner) === getTypeFamily(loser);
  const {body, losingBody} = isMergedByKey
    ? mergeBodiesByKey(versions)
    : mergeBodiesWhole(versions);
  const fields = {
    ...mergeFieldGroups(versions, [['documentId'], ['sortKey'], ['updatedAt']]),
    ...body,
  };
  if (body.content.conflictOf && isConflicting(versions, ['updatedAt'])) {
    // Differs from both versions, so that a device that deleted either sees an edit.
    fields.updatedAt = Math.max(winner.updatedAt, loser.updatedAt) + 1;
  }
  return {fields, losingBody};
}
