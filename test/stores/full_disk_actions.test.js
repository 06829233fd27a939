import fs from 'node:fs';
import {getSnapshot} from 'mobx-state-tree';
import {createCaret} from '../../src/editor/changes';
import {i18n} from '../../src/i18n/i18n';
import {addExampleDocuments} from '../../src/stores/example_documents';
import {getAttachmentDirectory} from '../../src/utils/attachment_paths';
import {isStorageFullError} from '../../src/utils/errors';
import {addDocument, createAttachmentBlock} from '../support/archives';
import {seedDocuments} from '../support/database';
import {
  dumpTables,
  failEachWrite,
  openLimitedLibrary,
} from '../support/full_disk';

const DAY = '2027-05-12';

async function openSeededLibrary() {
  const context = await openLimitedLibrary();
  const {library, links, calendar} = context.store;
  const folder = await library.createFolder({name: 'Trips'});
  const otherFolder = await library.createFolder({name: 'Work'});
  await addDocument(context, {
    id: 'plan',
    title: 'Plan',
    tags: ['travel'],
    folderId: folder.id,
    blocks: [
      {id: 'line', type: 'paragraph', content: {text: 'See example.org'}},
      {
        id: 'copy',
        type: 'paragraph',
        content: {text: 'See example.com', conflictOf: 'line'},
      },
      {id: 'task', type: 'task', content: {text: 'Pack'}},
      createAttachmentBlock('image', 'map.png'),
    ],
  });
  await addDocument(context, {
    id: 'trashed',
    deletedAt: Date.now(),
    blocks: ['Old', createAttachmentBlock('file', 'ticket.txt')],
  });
  await seedDocuments(context.database, [
    {id: 'first', isFavorite: true, favoriteSortKey: 'a0'},
    {id: 'second', isFavorite: true, favoriteSortKey: 'a1'},
    {id: 'example', isExample: true, version: 0},
  ]);
  const {link} = await links.addLink({url: 'https://example.net/'});
  await calendar.connectAccount('device');
  return {...context, ...context.store, folder, otherFolder, link};
}

async function readState(context) {
  const {files} = context.services;
  return {
    tables: await dumpTables(context),
    attachmentFiles: fs.readdirSync(getAttachmentDirectory(files)),
    settings: getSnapshot(context.settings),
  };
}

const ACTIONS = {
  'create a document': ({documents}) => documents.createDocument(),
  'add the examples': ({store}) => addExampleDocuments(store, i18n.t),
  'remove the examples': ({billing}) => billing.removeExamples(),
  duplicate: ({library}) => library.duplicateDocument('plan', title => title),
  'toggle a favorite': ({library}) => library.toggleFavorite('plan'),
  'reorder favorites': ({library}) => library.moveFavorite('second', 0),
  'create a folder': ({library}) => library.createFolder({name: 'Home'}),
  'rename a folder': ({library, folder}) =>
    library.renameFolder(folder.id, 'Travel'),
  'move a folder': ({library, folder, otherFolder}) =>
    library.moveFolder(folder.id, otherFolder.id),
  'delete a folder': ({library, folder}) => library.deleteFolder(folder.id),
  'move a document': ({library}) => library.moveDocuments(['plan'], null),
  'undo a move': ({library}) =>
    library.undoDocumentMove([{id: 'plan', folderId: null}]),
  'add a tag': ({library}) => library.addTags(['plan'], ['summer']),
  'rename a tag': ({library}) => library.renameTag('travel', 'trips'),
  'delete a tag': ({library}) => library.deleteTag('travel'),
  'move to Trash': ({library}) => library.trashDocuments(['plan']),
  'undo a move to Trash': ({library}) =>
    library.undoTrashDocuments(['trashed']),
  'restore from Trash': ({library}) => library.restoreDocument('trashed'),
  'empty Trash': ({library}) => library.emptyTrash(),
  'add a link': ({links}) => links.addLink({url: 'https://example.edu/'}),
  'mark a link as seen': ({links, link}) => links.toggleStatus(link),
  'put a link on a day': ({links, link}) => links.setDay(link, DAY),
  'delete a link': ({links, link}) => links.deleteLink(link),
  'restore a link': ({links, link}) =>
    links.restoreLink({...link, id: 'deleted', url: 'https://example.edu/'}),
  'check a task in Reader': ({blocks}) => blocks.toggleChecked('task'),
  'check a task in Calendar': ({calendar}) =>
    calendar.setTaskChecked('task', true),
  'put a task on a day': ({calendar}) => calendar.setTaskDay('task', DAY),
  'put a document on a day': ({calendar}) =>
    calendar.setDocumentDay('plan', DAY),
  'connect a calendar': ({calendar}) => calendar.connectAccount('google'),
  'hide a calendar': ({calendar}) =>
    calendar.setCalendarVisible({provider: 'device', id: 'personal'}, false),
  'disconnect a calendar': ({calendar}) => calendar.disconnectAccount('device'),
  'resolve a conflict': ({sync}) => sync.resolveConflict('copy', 'copy'),
  'attach an image': ({attachments, services}) => {
    services.pickers.queueImage();
    return attachments.attachImage('plan');
  },
  'attach a drawing': ({attachments}) =>
    attachments.attachDrawing('plan', {strokes: []}, btoa('png')),
  'change the name': ({settings}) => settings.updateProfile({name: 'Mara'}),
  'change the photo': ({settings, services}) => {
    services.pickers.queueImage();
    return settings.pickPhoto();
  },
};

test.each(Object.keys(ACTIONS))(
  'a full disk at any write of "%s" rejects and changes nothing',
  async name => {
    const context = await openSeededLibrary();
    const initialState = await readState(context);
    await failEachWrite(
      context.disk,
      () => ACTIONS[name](context),
      async ({reason}) => {
        expect(isStorageFullError(reason)).toBe(true);
        expect(await readState(context)).toEqual(initialState);
      },
    );
    expect(await readState(context)).not.toEqual(initialState);
  },
);

test('a full disk at any write of a save keeps the draft for the next one', async () => {
  const context = await openSeededLibrary();
  const {editor, blocks, disk} = context;
  const session = editor.openSession('plan');
  const initialState = await readState(context);
  session.insertText(createCaret('line', 0), 'Lisbon example.pt ');
  await failEachWrite(disk, editor.flushDrafts, async ({value: isSaved}) => {
    expect(isSaved).toBe(false);
    expect(await readState(context)).toEqual(initialState);
  });
  const document = await blocks.loadReadableDocument('plan');
  expect(document.blocks[0].content.text).toBe(
    'Lisbon example.pt See example.org',
  );
});

test('a document opens on a full disk', async () => {
  const {editor, blocks, disk} = await openSeededLibrary();
  disk.setCapacity(0);
  const session = editor.openSession('plan');
  await blocks.markOpened('plan');
  expect(session.status).toBe('ready');
});
