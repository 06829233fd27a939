import {strToU8, zipSync} from 'fflate';
import {loadFolderTree} from '../../src/database/folders';
import {getRecord, selectRecords} from '../../src/database/records';
import {planImport} from '../../src/formats/import/plan_import';
import {runImport} from '../../src/formats/import/run_import';
import {getAttachmentPath} from '../../src/utils/attachment_paths';
import {getFolderPath} from '../../src/utils/folder_tree';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTemporaryDirectory} from './cleanup';
import {openTestDatabase} from './database';
import {getBlocks} from './stored_blocks';

/** Returns a file for pickers.queueFiles. `contents` maps a path to text or bytes. */
export function createZipFile(fileName, contents) {
  const entries = Object.entries(contents).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return {fileName, content: zipSync(Object.fromEntries(entries), {level: 1})};
}

export const createNotesZip = noteCount =>
  createZipFile(
    'notes.zip',
    Object.fromEntries(
      Array.from({length: noteCount}, (note, index) => [
        `Trips/Note ${index + 1}.md`,
        `Text ${index + 1}`,
      ]),
    ),
  );

export async function createImportEnvironment() {
  const services = createHeadlessServices({
    directory: createTemporaryDirectory(),
  });
  return {services, files: services.files, database: await openTestDatabase()};
}

export async function planFiles({services}, pickedFiles) {
  services.pickers.queueFiles(pickedFiles);
  return planImport(services, await services.pickers.pickFiles());
}

/** Returns every stored document by title, with its `blocks` and `folderPath`. */
export function readLibrary(database) {
  return database.read(async reader => {
    const tree = await loadFolderTree(reader);
    const library = {};
    for (const document of await selectRecords(
      reader,
      'document',
      'ORDER BY title',
    )) {
      library[document.title] = {
        ...document,
        folderPath: getFolderPath(tree, document.folderId)
          .map(folder => folder.name)
          .join('/'),
        blocks: (await getBlocks(reader, document.id)).map(
          ({type, content}) => ({type, ...content}),
        ),
      };
    }
    return library;
  });
}

/** Imports into a new library. Returns the result, the environment and `library`. */
export async function importFiles(...pickedFiles) {
  const environment = await createImportEnvironment();
  const plan = await planFiles(environment, pickedFiles);
  const result = await runImport(environment, plan, {isSubscribed: true});
  return {
    ...result,
    ...environment,
    library: await readLibrary(environment.database),
  };
}

export const importZip = contents =>
  importFiles(createZipFile('export.zip', contents));

async function readAttachment({database, files}, {attachmentId}) {
  const attachment = await database.read(reader =>
    getRecord(reader, 'attachment', attachmentId),
  );
  return files.readText(getAttachmentPath(files, attachment));
}

/** Returns the file contents behind `blocks`. `outcome` is a result of importFiles. */
export const readAttachments = (outcome, blocks) =>
  Promise.all(blocks.map(block => readAttachment(outcome, block)));
