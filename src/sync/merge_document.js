import {escapeInline} from '../utils/inline_markdown';
import {deduplicateTags} from '../utils/tags';
import {mergeFieldGroups, mergeText} from './merge_fields';

const EMPTY_DOCUMENT = {
  title: '',
  tags: [],
  isFavorite: false,
  isExample: false,
};

const FIELD_GROUPS = [
  ['folderId'],
  ['isExample'],
  ['isFavorite', 'favoriteSortKey'],
  ['dayDate'],
  ['createdAt'],
  ['updatedAt'],
  ['deletedAt'],
];

/** True when `document` was retitled, or restored from Trash, since `base`. */
export const isDocumentEdited = (base, document) =>
  base.title !== document.title ||
  (base.deletedAt !== null && document.deletedAt === null);

function mergeTags({base, winner, loser}) {
  const isRemoved = tag =>
    base.tags.includes(tag) &&
    !(winner.tags.includes(tag) && loser.tags.includes(tag));
  const isWinnerUnchanged =
    JSON.stringify(winner.tags) === JSON.stringify(base.tags);
  return isWinnerUnchanged
    ? loser.tags
    : deduplicateTags(
        [...winner.tags, ...loser.tags].filter(tag => !isRemoved(tag)),
      );
}

/** Merges `{title}` versions. The losing title of a conflict becomes a paragraph. */
export function mergeTitle(versions) {
  const {text, losingText} = mergeText(versions, 'title');
  return {
    title: text,
    losingBody: losingText && {
      type: 'paragraph',
      content: {text: escapeInline(losingText)},
    },
  };
}

// Otherwise an edit made offline could merge into a document whose retention has
// ended, and be purged before the writer has seen it in Trash.
function renewDeletionTime(deletedAt, {base, winner, loser, now}) {
  const hasConcurrentEdit = [winner, loser].some(
    version =>
      version.deletedAt === null && version.updatedAt !== base.updatedAt,
  );
  return deletedAt !== null && hasConcurrentEdit && now > deletedAt
    ? now
    : deletedAt;
}

/** Merges two live versions of a document, with the same result shape as mergeBlock. */
export function mergeDocument({base, winner, loser, now}) {
  const versions = {base: base ?? EMPTY_DOCUMENT, winner, loser};
  const {title, losingBody} = mergeTitle(versions);
  const fields = mergeFieldGroups(versions, FIELD_GROUPS);
  return {
    fields: {
      ...fields,
      title,
      tags: mergeTags(versions),
      deletedAt: renewDeletionTime(fields.deletedAt, {...versions, now}),
    },
    losingBody,
  };
}
