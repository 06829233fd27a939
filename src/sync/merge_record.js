import {isBlockEdited, mergeBlock} from './merge_block';
import {isDocumentEdited, mergeDocument} from './merge_document';
import {hasSameFields, mergeFieldGroups} from './merge_fields';

function createFieldRules({editKeys, emptyBase = {}}) {
  return {
    isEdited: (base, version) => !hasSameFields(base, version, editKeys),
    merge: ({base, winner, loser}) => ({
      fields: mergeFieldGroups(
        {base: base ?? emptyBase, winner, loser},
        Object.keys(winner).map(key => [key]),
      ),
      losingBody: null,
    }),
  };
}

const RULES_BY_TYPE = {
  block: {isEdited: isBlockEdited, merge: mergeBlock},
  document: {isEdited: isDocumentEdited, merge: mergeDocument},
  folder: createFieldRules({editKeys: ['name']}),
  link: createFieldRules({
    editKeys: ['title', 'status', 'dayDate'],
    emptyBase: {status: 'toSee'},
  }),
  attachment: createFieldRules({editKeys: []}),
};

/**
 * Merges the `local` and `remote` fields of one record against `base`, the last
 * version that both descend from. Null stands for a deleted record, or for no
 * base. Returns `{fields, losingBody}`; `losingBody` is the `{type, content}`
 * to keep as a conflict copy, or null. `now` is the time of the merge, which
 * only a document needs. The function is pure.
 */
export function mergeRecord(
  type,
  {base, local, remote, isLocalPreferred, now},
) {
  const {isEdited, merge} = RULES_BY_TYPE[type];
  if (local === null || remote === null) {
    const liveVersion = local ?? remote;
    const isRestored =
      liveVersion !== null && (base === null || isEdited(base, liveVersion));
    return {fields: isRestored ? liveVersion : null, losingBody: null};
  }
  return isLocalPreferred || local.updatedAt > remote.updatedAt
    ? merge({base, winner: local, loser: remote, now})
    : merge({base, winner: remote, loser: local, now});
}
