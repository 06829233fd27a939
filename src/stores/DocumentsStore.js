import {getEnv, getRoot, types} from 'mobx-state-tree';
import {listRecentDocuments} from '../database/document_rows';
import {createDocuments} from '../database/documents';

export const DocumentsStore = types
  .model('DocumentsStore', {})
  .actions(self => {
    const {database} = getEnv(self);
    return {
      listRecent: () => database.read(listRecentDocuments),

      /**
       * Creates an untouched document with `fields` (folderId, tags, dayDate).
       * Rejects with DocumentLimitError at the free limit.
       */
      async createDocument(fields) {
        const [document] = await database.write(transaction =>
          createDocuments(
            transaction,
            [{...fields, version: 0, openedAt: transaction.now}],
            {
              isSubscribed: getRoot(self).billing.isSubscribed,
            },
          ),
        );
        return document;
      },
    };
  });
