import {getEnv} from 'mobx-state-tree';
import {getDocument} from '../../database/documents';
import {listFavoriteDocuments} from '../../database/favorites';
import {countFolderContents, loadFolderTree} from '../../database/folders';
import {
  countDocumentsByFolder,
  getDocumentPosition,
  listDocumentTitles,
  listLibraryDocumentIds,
  listLibraryDocuments,
} from '../../database/library';
import {listDocumentTags, listTags} from '../../database/tags';
import {
  countTrashedDocuments,
  listTrashedDocuments,
} from '../../database/trash';

/** Each view runs the query of the same purpose in src/database/ and resolves with its result. */
export function createLibraryQueries(self) {
  const bindQuery = runQuery => argument =>
    getEnv(self).database.read(reader => runQuery(reader, argument));
  return {
    getDocument: bindQuery(getDocument),
    getDocumentPosition: bindQuery(getDocumentPosition),
    listDocuments: bindQuery(listLibraryDocuments),
    listDocumentIds: bindQuery(listLibraryDocumentIds),
    listDocumentTitles: bindQuery(listDocumentTitles),
    listFavorites: bindQuery(listFavoriteDocuments),
    listTrashedDocuments: bindQuery(listTrashedDocuments),
    countTrashedDocuments: bindQuery(countTrashedDocuments),
    loadFolderTree: bindQuery(loadFolderTree),
    countDocumentsByFolder: bindQuery(countDocumentsByFolder),
    countFolderContents: bindQuery(countFolderContents),
    listTags: bindQuery(listTags),
    listDocumentTags: bindQuery(listDocumentTags),
  };
}
