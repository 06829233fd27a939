import {getLinkTargetIds} from '../../database/document_bundles';
import {
  restoreBundles,
  restoreFolders,
  restoreManualLinks,
} from '../../database/restore';
import {findReplacementIds, remapBundle} from '../../database/restored_ids';
import {saveConflictCopy} from '../../sync/conflict_copies';
import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../utils/attachment_paths';
import {visitPages} from './read_backup';

const WRITE_OPTIONS = {origin: 'restore'};

const listAttachments = bundles =>
  bundles.flatMap(bundle => bundle.attachments);

/** Moves in each file that the device lacks. Returns how many the backup lacks too. */
async function restoreFiles(
  files,
  directory,
  archivedAttachments,
  restoredAttachments,
) {
  let missingCount = 0;
  for (const [index, {id, fileName}] of archivedAttachments.entries()) {
    const source = `${directory}/${getAttachmentLocalPath(id, fileName)}`;
    const target = getAttachmentPath(files, restoredAttachments[index]);
    if (await files.exists(target)) {
      continue;
    }
    if (await files.exists(source)) {
      await files.moveFile(source, target);
    } else {
      missingCount += 1;
    }
  }
  return missingCount;
}

// A backup has no common base with the library, so replaced text may be an edit
// that the backup never saw. It stays unless the newer text contains it.
async function keepReplacedText(transaction, replacements) {
  for (const {before, after} of replacements) {
    if (!(after.content.text ?? '').includes(before.content.text ?? '')) {
      await saveConflictCopy(transaction, {
        originalId: after.id,
        documentId: after.documentId,
        sortKey: after.sortKey,
        losingBody: before,
      });
    }
  }
}

async function restoreDocumentPage(
  {database, services},
  {directory, manifest},
  archivedBundles,
) {
  const documentIds = archivedBundles.map(bundle => bundle.document.id);
  const replacementIds = await database.read(reader =>
    findReplacementIds(reader, [
      ...documentIds,
      ...getLinkTargetIds(archivedBundles),
    ]),
  );
  const bundles = archivedBundles.map(bundle =>
    remapBundle(bundle, replacementIds),
  );
  // Files come first, so that no committed row waits for its file.
  const missingAttachmentCount = await restoreFiles(
    services.files,
    directory,
    listAttachments(archivedBundles),
    listAttachments(bundles),
  );
  const counts = await database.write(async transaction => {
    const result = await restoreBundles(transaction, bundles, {
      replacementIds,
      backupCreatedAt: manifest.createdAt,
    });
    await keepReplacedText(transaction, result.replacements);
    return result.counts;
  }, WRITE_OPTIONS);
  return {...counts, missingAttachmentCount};
}

/**
 * Merges an opened backup into the library, one page a transaction. An aborted
 * or failed run leaves whole documents only, and the next run adds the rest.
 * Returns {addedCount, updatedCount, keptCount, missingAttachmentCount}.
 */
export async function restoreBackup(environment, backup, {signal, onProgress}) {
  const {database, services} = environment;
  const totals = {
    addedCount: 0,
    updatedCount: 0,
    keptCount: 0,
    missingAttachmentCount: 0,
  };

  async function restorePage({kind, part, records, repeatedCount}) {
    if (kind === 'documents') {
      const counts = await restoreDocumentPage(environment, part, records);
      Object.keys(totals).forEach(name => (totals[name] += counts[name]));
      // A document that spans pages was counted with its first.
      totals.keptCount -= repeatedCount;
    } else {
      const restoreRecords =
        kind === 'folders' ? restoreFolders : restoreManualLinks;
      await database.write(
        transaction => restoreRecords(transaction, records),
        WRITE_OPTIONS,
      );
    }
  }

  await services.files.makeDirectory(getAttachmentDirectory(services.files));
  await visitPages(services.files, backup.parts, restorePage, {
    signal,
    onProgress,
  });
  return totals;
}
