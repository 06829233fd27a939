import {assertDocumentCapacity} from '../../database/document_limit';
import {loadFolderTree} from '../../database/folders';
import {publishImport, saveImportBatch} from '../../database/imports';
import {
  getAttachmentDirectory,
  getAttachmentPath,
} from '../../utils/attachment_paths';
import {throwIfAborted} from '../../utils/cancellation';
import {MAX_FOLDER_DEPTH} from '../../utils/limits';
import {yieldToScreen} from '../../utils/scheduling';
import {convertNote} from './convert_note';
import {discardImports} from './discard_imports';
import {createFolderAllocator} from './folder_allocator';

// A batch is one transaction, which an edit may have to wait for.
const BATCH_LIMITS = {noteCount: 100, blockCount: 1500, attachmentCount: 20};

const createBatch = () => ({
  noteCount: 0,
  blockCount: 0,
  drafts: [],
  attachments: [],
});

const isBatchFull = batch =>
  batch.noteCount >= BATCH_LIMITS.noteCount ||
  batch.blockCount >= BATCH_LIMITS.blockCount ||
  batch.attachments.length >= BATCH_LIMITS.attachmentCount;

async function addNote(job, batch, note) {
  const {draft, attachments, problems} = await convertNote(job, note);
  problems.forEach(problem =>
    job.skipped.set(JSON.stringify(problem), problem),
  );
  batch.noteCount += 1;
  if (!draft) {
    return;
  }
  if (note.folderNames.length > MAX_FOLDER_DEPTH) {
    job.skipped.set(draft.id, {reason: 'folderTooDeep', name: note.title});
  }
  draft.folderId = job.folders.getFolderId(note.folderNames);
  draft.importId = job.importId;
  batch.drafts.push(draft);
  batch.blockCount += draft.blocks.length;
  for (const [entry, attachment] of attachments) {
    const record = {
      ...attachment,
      documentId: draft.id,
      updatedAt: draft.updatedAt,
    };
    batch.attachments.push({entry, record});
  }
}

/** Rows are stored before their files, so that discarding the import finds every file. */
async function commitBatch(job, {drafts, attachments}) {
  const {database, files, isSubscribed, signal} = job;
  const folders = job.folders.takeNewFolders();
  const records = attachments.map(({record}) => record);
  // The durable commit that publishes the import also syncs these to the disk.
  await database.write(
    transaction =>
      saveImportBatch(
        transaction,
        {folders, drafts, attachments: records},
        {isSubscribed},
      ),
    {isDurable: false},
  );
  if (attachments.length > 0) {
    await files.makeDirectory(getAttachmentDirectory(files));
  }
  for (const {entry, record} of attachments) {
    throwIfAborted(signal);
    const path = getAttachmentPath(files, record);
    await (entry.base64
      ? files.writeBase64(path, entry.base64)
      : files.copyFile(entry.filePath, path));
  }
  for (const {id, deletedAt} of drafts) {
    (deletedAt ? job.result.trashedIds : job.result.documentIds).push(id);
  }
  job.result.attachmentCount += attachments.length;
}

async function importNotes(job, notes) {
  let batch = createBatch();
  for (const [index, note] of notes.entries()) {
    throwIfAborted(job.signal);
    await addNote(job, batch, note);
    if (isBatchFull(batch) || index === notes.length - 1) {
      await commitBatch(job, batch);
      batch = createBatch();
      job.onProgress?.(index + 1);
      await yieldToScreen();
    }
  }
  throwIfAborted(job.signal);
}

function createJob({database, files}, notes, tree, options) {
  const {createId} = database;
  const chosenNotes = new Set(notes);
  const documentIds = new Map();

  // A link can ask for the id before its target is converted.
  function getDocumentId(note) {
    if (chosenNotes.has(note) && !documentIds.has(note)) {
      documentIds.set(note, createId());
    }
    return documentIds.get(note);
  }

  const job = {
    ...options,
    database,
    files,
    createId,
    importId: createId(),
    startedAt: database.getTime(),
    getDocumentId,
    accountedEntries: new Set(),
    skipped: new Map(),
    result: {documentIds: [], trashedIds: [], attachmentCount: 0},
  };
  job.folders = createFolderAllocator(tree, job);
  return job;
}

function listUnusedFiles(plan, accountedEntries) {
  return plan.attachmentEntries
    .filter(({entry}) => !accountedEntries.has(entry))
    .map(({skippedItem}) => skippedItem);
}

/** Returns the result of runImport for a `plan` that has no notes. */
export function createEmptyResult(plan) {
  const skipped = plan.skipped.concat(listUnusedFiles(plan, new Set()));
  return {documentIds: [], trashedIds: [], attachmentCount: 0, skipped};
}

/**
 * Imports `notes`, by default all of `plan`, in batches that stay hidden until
 * the last one has committed. On an error or an aborted `signal` it removes what
 * it wrote. `onProgress` receives the count of processed notes. Returns
 * {documentIds, trashedIds, attachmentCount, skipped}.
 */
export async function runImport(
  environment,
  plan,
  {notes = plan.notes, ...options},
) {
  const {database} = environment;
  const addedCount = notes.filter(note => !note.isTrashed).length;
  const tree = await database.read(async reader => {
    await assertDocumentCapacity(reader, {
      addedCount,
      isSubscribed: options.isSubscribed,
    });
    return loadFolderTree(reader);
  });
  const job = createJob(environment, notes, tree, options);
  try {
    await importNotes(job, notes);
    await database.write(transaction =>
      publishImport(transaction, job.importId),
    );
  } catch (error) {
    // What cannot be removed now, as on a full disk, stays hidden until the next launch.
    await discardImports(environment, job.importId).catch(() => {});
    throw error;
  }
  // The files of notes that were not chosen are not worth listing.
  const isComplete = notes.length === plan.notes.length;
  const unusedFiles = isComplete
    ? listUnusedFiles(plan, job.accountedEntries)
    : [];
  return {
    ...job.result,
    skipped: [...plan.skipped, ...job.skipped.values(), ...unusedFiles],
  };
}
