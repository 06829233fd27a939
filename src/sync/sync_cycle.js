import {runWithSmallCheckpoints} from '../database/sync_checkpoints';
import {getSyncState, updateSyncState} from '../database/sync_state';
import {SyncError} from '../utils/sync_error';
import {pullChanges} from './pull_changes';
import {pushChanges} from './push_changes';
import {removeTransferFiles} from './record_assets';

const MAX_ROUNDS = 5;

async function checkAccount({database, syncStore}) {
  const accountId = await syncStore.available();
  if (accountId === null) {
    throw new SyncError('unavailable');
  }
  const state = await database.read(getSyncState);
  if (state.accountId !== null && state.accountId !== accountId) {
    throw new SyncError('accountSwitched');
  }
  return accountId;
}

async function exchangeChanges(context, accountId) {
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    await pullChanges(context, accountId);
    context.onPullCompleted?.();
    const {needsRepeat, error} = await pushChanges(context);
    if (!needsRepeat) {
      return error;
    }
  }
  return new SyncError('failed', {
    message: `Records still conflict after ${MAX_ROUNDS} rounds`,
  });
}

/**
 * Runs one cycle: check the account, pull, push, and repeat after a conflict.
 * `context` is `{database, files, syncStore, flushDrafts, getFocusedIds}`, with
 * the optional listeners `onPagePulled` and `onPullCompleted`. Rejects with a
 * SyncError when sync cannot finish. The cycle can stop at any step without
 * harm, but two cycles must not run on one database at once.
 */
export async function runSyncCycle(context) {
  const accountId = await checkAccount(context);
  const error = await runWithSmallCheckpoints(context.database, () =>
    exchangeChanges(context, accountId),
  );
  await removeTransferFiles(context.files);
  if (error) {
    throw error;
  }
  await context.database.write(
    transaction =>
      updateSyncState(transaction, {lastSyncedAt: transaction.now}),
    {
      origin: 'sync',
    },
  );
}
