const {strToU8, zipSync} = require('fflate');

const LONG_NAME = 'Maximiliane Annegret von Hohenschwangau';
const LONG_TITLE =
  'Everything to pack, book and cancel before the long trip along the Portuguese coast in autumn';

/** Runs in the page. Gives the profile, a folder, a favorite, its tag and a link long names. */
async function addLongContent({name, title}) {
  const {store, createDocuments} = window.ribbonleaf;
  await store.settings.updateProfile({name});
  const folder = await store.library.createFolder({name: title.slice(0, 80)});
  await createDocuments([
    {
      id: 'long',
      title,
      folderId: folder.id,
      tags: [title.slice(0, 60)],
      isFavorite: true,
      favoriteSortKey: 'a0',
      dayDate: '2027-05-12',
      blocks: [
        {
          type: 'paragraph',
          content: {text: `example.org/${'coast/'.repeat(30)}`},
        },
      ],
    },
  ]);
}

const LONG_CONTENT_SCENES = {
  long_home: ({openTab}) => openTab('Home'),
  long_library: ({openTab}) => openTab('Library'),
  async long_folder({openTab, findButton}) {
    await openTab('Library');
    await findButton(/1 document$/).click();
  },
  long_links: ({openTab}) => openTab('Links'),
  long_editor: ({navigate}) => navigate('Editor', {documentId: 'long'}),
};

const blockArchiveCalls = page =>
  page.evaluate(() => {
    const {archive} = window.ribbonleaf.services;
    archive.zip = () => new Promise(() => {});
    archive.unzip = archive.zip;
  });

const progress = {
  install: {hasSamples: true},
  scenes: {
    async export_progress({page, showSheet, getSampleId, pressString}) {
      await blockArchiveCalls(page);
      await showSheet('export', {documentId: getSampleId('Groceries')});
      await pressString('exporter.zip.title');
    },
    async import_progress({page, navigate, chooseFile}) {
      await blockArchiveCalls(page);
      await navigate('Import');
      await chooseFile(
        'Choose files',
        'notes.zip',
        Buffer.from(zipSync({'Ferns.md': strToU8('Ferns')})),
      );
    },
    async backup_progress({page, navigate}) {
      await blockArchiveCalls(page);
      await navigate('Backup', {startsBackup: true});
    },
  },
};

const rejectDatabaseCalls = (page, methodName) =>
  page.evaluate(name => {
    window.ribbonleaf.database[name] = () =>
      Promise.reject(new Error('disk I/O error'));
  }, methodName);

const FAILURE_SCENES = {
  async load_failure({page, navigate}) {
    await rejectDatabaseCalls(page, 'read');
    await navigate('Trash');
  },
  async editor_save_failure({page, openSample}) {
    await openSample('Editor', 'Groceries');
    await page.getByRole('textbox').nth(4).click();
    await rejectDatabaseCalls(page, 'write');
    await page.keyboard.type(', sliced');
    await page.getByText('Not saved yet').waitFor();
  },
  async recovery({page}) {
    await page.evaluate(() =>
      window.ribbonleaf.database.write(transaction =>
        transaction.run('PRAGMA user_version = 9999'),
      ),
    );
    await page.reload();
    await page.getByRole('heading').waitFor();
  },
};

module.exports = [
  {
    install: {
      prepare: page =>
        page.evaluate(addLongContent, {name: LONG_NAME, title: LONG_TITLE}),
    },
    scenes: LONG_CONTENT_SCENES,
  },
  progress,
  {install: {hasSamples: true, isPerScene: true}, scenes: FAILURE_SCENES},
];
