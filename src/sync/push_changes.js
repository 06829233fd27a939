import {PUSH_STAGES} from '../database/sync_outbox';
import {SyncError} from '../utils/sync_error';
import {getByteCount} from '../utils/sync_transfer';
import {prepareBatch, saveResults} from './pending_snapshots';
import {attachAsset} from './record_assets';

// CloudKit accepts about 400 records and 2 MB in a request.
const MAX_BATCH_RECORDS = 200;
const MAX_BATCH_BYTES = 1500 * 1024;
// An interrupted request uploads all of its files again.
const MAX_BATCH_ATTACHMENTS = 5;

async function pushHalves(syncStore, records) {
  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...(await pushRecords(syncStore, records.slice(0, middleIndex))),
    ...(await pushRecords(syncStore, records.slice(middleIndex))),
  ];
}

async function pushRecords(syncStore, records) {
  const isDivisible = records.length > 1;
  if (isDivisible && getByteCount(records) > MAX_BATCH_BYTES) {
    return pushHalves(syncStore, records);
  }
  try {
    return await syncStore.push(records);
  } catch (error) {
    if (error.code === 'limitExceeded' && isDivisible) {
      return pushHalves(syncStore, records);
    }
    if (error.code === 'limitExceeded' || error.code === 'quotaExceeded') {
      const code = error.code === 'limitExceeded' ? 'rejected' : error.code;
      return records.map(({id}) => ({
        id,
        status: 'failed',
        code,
        message: error.message,
      }));
    }
    throw error;
  }
}

async function pushBatch({database, files, syncStore}, entries) {
  const records = [];
  for (const {record, stored} of entries) {
    records.push(await attachAsset(files, record, stored));
  }
  const results =
    records.length > 0 ? await pushRecords(syncStore, records) : [];
  return database.write(transaction => saveResults(transaction, results), {
    origin: 'sync',
  });
}

// Visits each record at most once, so that continuous typing cannot prolong a push.
async function pushStage(context, stage, outcome) {
  const limit =
    stage === 'attachments' ? MAX_BATCH_ATTACHMENTS : MAX_BATCH_RECORDS;
  const getBatch = afterRowId =>
    context.database.write(
      transaction => prepareBatch(transaction, {stage, afterRowId, limit}),
      {origin: 'sync'},
    );

  for (
    let batch = await getBatch(0);
    batch;
    batch = await getBatch(batch.lastRowId)
  ) {
    const results = await pushBatch(context, batch.entries);
    outcome.needsRepeat ||=
      batch.entries.some(entry => entry.isResent) ||
      results.some(({status}) => status === 'conflict' || status === 'missing');

    const errors = results
      .filter(({status}) => status === 'failed')
      .map(result => new SyncError(result.code, result));
    const fatalError = errors.find(
      ({code}) => code !== 'rejected' && code !== 'quotaExceeded',
    );
    if (fatalError) {
      throw fatalError;
    }
    const quotaError = errors.find(({code}) => code === 'quotaExceeded');
    outcome.error = quotaError ?? outcome.error ?? errors[0];
    if (quotaError) {
      // Later stages can still succeed: text is small, and tombstones free space.
      return;
    }
  }
}

/**
 * Pushes the dirty records. Returns `needsRepeat`, true when a pull and another
 * push must follow, and the `error` of a record that the server refused.
 */
export async function pushChanges(context) {
  const outcome = {needsRepeat: false, error: undefined};
  for (const stage of PUSH_STAGES) {
    await pushStage(context, stage, outcome);
  }
  return outcome;
}
