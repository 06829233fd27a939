import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {zipSync} from 'fflate';
import mimeTypes from 'mime/lite';
import {saveRecords} from '../../src/database/records';
import {openBackup} from '../../src/formats/backup/read_backup';
import {restoreBackup} from '../../src/formats/backup/restore_backup';
import {compressPart, stageBackup} from '../../src/formats/backup/write_backup';
import {exportDocument} from '../../src/formats/document_export';
import {i18n} from '../../src/i18n/i18n';
import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../src/utils/attachment_paths';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTemporaryDirectory} from './cleanup';
import {openTestDatabase, seedDocuments} from './database';
import {readZip} from './zip_reader';

const ignoreProgress = () => {};

/** Returns {database, services} of an empty library. `clock.time` is its current time. */
export async function openTestLibrary(overrides) {
  const clock = {time: Date.UTC(2027, 4, 12)};
  return {
    clock,
    database: await openTestDatabase({getTime: () => clock.time}),
    services: createHeadlessServices({
      directory: createTemporaryDirectory(),
      ...overrides,
    }),
  };
}

/** A block for addDocument whose attachment has this name and content. */
export function createAttachmentBlock(type, fileName, fileContent = fileName) {
  const fields = {
    image: {text: ''},
    drawing: {
      strokes: [{color: '#000000', width: 2, points: [1, 2, 3, 4]}],
      width: 30,
      height: 40,
    },
    file: {text: fileName},
  };
  return {type, content: {...fields[type], fileName, fileContent}};
}

/** Stores a draft for seedDocuments, with the files and rows of its attachment blocks. */
export async function addDocument(
  {database, services: {files}},
  {blocks = [], id = database.createId(), ...fields},
) {
  const attachments = [];
  await files.makeDirectory(getAttachmentDirectory(files));
  function storeFile({type, content: {fileName, fileContent, ...content}}) {
    const attachmentId = database.createId();
    const attachment = {
      id: attachmentId,
      documentId: id,
      kind: type,
      fileName,
      mime: mimeTypes.getType(fileName) ?? 'application/octet-stream',
      sizeBytes: Buffer.byteLength(fileContent),
      localPath: getAttachmentLocalPath(attachmentId, fileName),
      updatedAt: database.getTime(),
    };
    fs.writeFileSync(getAttachmentPath(files, attachment), fileContent);
    attachments.push(attachment);
    return {type, content: {...content, attachmentId}};
  }
  const [document] = await seedDocuments(database, [
    {
      ...fields,
      id,
      blocks: blocks.map(block =>
        block.content?.fileName ? storeFile(block) : block,
      ),
    },
  ]);
  await database.write(transaction =>
    saveRecords(transaction, 'attachment', attachments),
  );
  return {...document, attachments};
}

export const exportTestDocument = (library, documentId, format, options) =>
  exportDocument(library, {
    documentId,
    format,
    directory: `${library.services.files.cacheDirectory}/${library.database.createId()}`,
    localization: {language: 'en', t: i18n.t, formatDay: day => day},
    onProgress: ignoreProgress,
    ...options,
  });

/** Returns the counts of stageBackup, each archive as a Buffer in `contents`, and the first as `content`. */
export async function createTestBackup(library, options) {
  const directory = createTemporaryDirectory();
  const {parts, ...counts} = await stageBackup(library, {
    profile: {name: 'Mara'},
    fallbackName: 'Untitled',
    directory,
    onProgress: ignoreProgress,
    ...options,
  });
  const contents = [];
  for (const part of parts) {
    const target = `${directory}/${part.number}.zip`;
    await compressPart(library.services, part, {
      target,
      onProgress: ignoreProgress,
    });
    contents.push(fs.readFileSync(target));
  }
  return {...counts, contents, content: contents[0]};
}

/** `content` is one archive or a list, whose files are named 1.zip, 2.zip and so on. */
export function openTestBackup({services}, content, {limits} = {}) {
  const directory = createTemporaryDirectory();
  const sources = [content].flat().map((bytes, index) => {
    const fileName = `${index + 1}.zip`;
    const path = `${directory}/${fileName}`;
    fs.writeFileSync(path, bytes);
    return {path, fileName};
  });
  return openBackup(services, {
    sources,
    directory: `${directory}/extracted`,
    limits,
    onProgress: ignoreProgress,
  });
}

export async function restoreTestBackup(library, {content}, options) {
  return restoreBackup(
    library,
    await openTestBackup(library, content, options),
    {
      onProgress: ignoreProgress,
      ...options,
    },
  );
}

/** Builds a ZIP file from strings or bytes by path. An undefined entry is left out. */
export function buildZip(entries) {
  const definedEntries = Object.entries(entries).filter(
    ([, content]) => content !== undefined,
  );
  return Buffer.from(
    zipSync(
      Object.fromEntries(
        definedEntries.map(([path, content]) => [path, Buffer.from(content)]),
      ),
    ),
  );
}

/** Returns the ZIP file `content` after `edit(value)` has mutated the JSON at `path`. */
export function editZippedJson(content, path, edit) {
  const entries = readZip(content);
  const value = JSON.parse(entries[path]);
  edit(value);
  return buildZip({...entries, [path]: JSON.stringify(value)});
}
