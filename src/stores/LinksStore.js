import {getEnv, types} from 'mobx-state-tree';
import {
  addManualLink,
  countLinksToSee,
  deleteManualLink,
  listLinks,
  restoreManualLink,
  updateLink,
} from '../database/links';

/** The topics after which a list or count of links may differ. */
export const LINK_TOPICS = ['link', 'document'];

export const LinksStore = types.model('LinksStore', {}).actions(self => {
  const {database} = getEnv(self);
  const writeFields = (entry, fields) =>
    database.write(transaction => updateLink(transaction, entry, fields));
  return {
    listLinks: options => database.read(reader => listLinks(reader, options)),
    countToSee: () => database.read(countLinksToSee),
    /** `link.url` must be normalized. Resolves with {link, isNew}. */
    addLink: link =>
      database.write(transaction => addManualLink(transaction, link)),
    toggleStatus: entry =>
      writeFields(entry, {status: entry.status === 'seen' ? 'toSee' : 'seen'}),
    setDay: (entry, dayDate) => writeFields(entry, {dayDate}),
    /** Resolves with the record that restoreLink takes. */
    deleteLink: entry =>
      database.write(transaction => deleteManualLink(transaction, entry.id)),
    restoreLink: link =>
      database.write(transaction => restoreManualLink(transaction, link)),
  };
});
