import {getSyncState, updateSyncState} from '../database/sync_state';
import {indexById} from '../utils/collections';
import {SyncError} from '../utils/sync_error';
import {applyDeletions} from './apply_deletions';
import {mergePage} from './merge_page';
import {
  installAttachmentFiles,
  readExternalFields,
  removeTransferFiles,
  removeUnusedFiles,
} from './record_assets';
import {RECORD_SCHEMA_VERSION} from './record_fields';
import {isKnownRecord} from './record_validation';

async function fetchPage(syncStore, cursor) {
  try {
    return await syncStore.pull(cursor);
  } catch (error) {
    if (error.code === 'cursorExpired' && cursor !== null) {
      return syncStore.pull(null);
    }
    throw error;
  }
}

async function pullPage(context, accountId) {
  const {database, files, syncStore} = context;
  const state = await database.read(getSyncState);
  const page = await fetchPage(syncStore, state.cursor);
  const zoneId = page.zoneId ?? state.zoneId;
  // Bases from an earlier zone would make its older versions look like edits.
  if (state.zoneId !== null && zoneId !== state.zoneId) {
    throw new SyncError('zoneDeleted');
  }
  if (
    page.records.some(record => record.schemaVersion > RECORD_SCHEMA_VERSION)
  ) {
    throw new SyncError('newerSchema');
  }

  const knownRecords = page.records.filter(isKnownRecord);
  const records = await readExternalFields(files, [
    ...indexById(knownRecords).values(),
  ]);
  const installedFiles = await installAttachmentFiles(files, records);
  await database.write(
    async transaction => {
      await mergePage(transaction, records, context.getFocusedIds());
      await updateSyncState(transaction, {
        accountId,
        zoneId,
        cursor: page.cursor,
      });
    },
    {origin: 'sync', isDurable: false},
  );
  await removeUnusedFiles(context, installedFiles);
  if (page.records.some(record => record.assetPath)) {
    await removeTransferFiles(files);
  }
  return page.hasMore;
}

/** Pulls until no change is left. Each page commits with its cursor, so a pull resumes. */
export async function pullChanges(context, accountId) {
  await context.flushDrafts();
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPage(context, accountId);
    context.onPagePulled?.();
  }
  await applyDeletions(context);
}
