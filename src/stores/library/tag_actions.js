import {getEnv} from 'mobx-state-tree';
import {
  addTags,
  listTaggedDocumentIds,
  removeTag,
  replaceTag,
  resolveTagSpellings,
} from '../../database/tags';
import {parseTagName} from '../../utils/library_names';
import {getTagKey} from '../../utils/tags';
import {writeInBatches} from './batches';

export function createTagActions(self) {
  const {database} = getEnv(self);
  const listDocumentIds = tagKey =>
    database.read(reader => listTaggedDocumentIds(reader, tagKey));
  const resolveSpellings = names =>
    database.read(reader => resolveTagSpellings(reader, names));

  return {
    /** Adds tags to documents, in the spelling that the library already uses. */
    async addTags(ids, names) {
      const spellings = await resolveSpellings(names);
      await writeInBatches(database, ids, (transaction, batch) =>
        addTags(transaction, batch, spellings),
      );
    },

    removeTag: (ids, tagKey) =>
      writeInBatches(database, ids, (transaction, batch) =>
        removeTag(transaction, batch, tagKey),
      ),

    /** Renames a tag everywhere, Trash included. The name of another tag merges the two. */
    async renameTag(tagKey, input) {
      const typedName = parseTagName(input);
      const [name] =
        getTagKey(typedName) === tagKey
          ? [typedName]
          : await resolveSpellings([typedName]);
      await writeInBatches(
        database,
        await listDocumentIds(tagKey),
        (transaction, batch) => replaceTag(transaction, batch, tagKey, name),
      );
    },

    /** Removes a tag everywhere. Resolves with the ids of the documents that had it. */
    async deleteTag(tagKey) {
      const ids = await listDocumentIds(tagKey);
      await self.removeTag(ids, tagKey);
      return ids;
    },
  };
}
