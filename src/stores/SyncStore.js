import {getEnv, getRoot, types} from 'mobx-state-tree';
import {RECORD_TYPES} from '../database/record_types';
import {countWaitingChanges} from '../database/sync_outbox';
import {getSyncState, resetSyncState} from '../database/sync_state';
import {TITLE_ID} from '../editor/block_sequence';
import {BLOCKING_CODES, createSyncScheduler} from '../sync/sync_scheduler';
import {isStorageFullError} from '../utils/errors';
import {SyncError} from '../utils/sync_error';
import {createConflictActions} from './sync/conflict_actions';

const COUNT_DELAY_MS = 1000;

const STATUSES_BY_CODE = {
  offline: 'offline',
  quotaExceeded: 'cloudFull',
  storageFull: 'storageFull',
  throttled: 'busy',
  accountChanged: 'waiting',
};

function getErrorCode(error) {
  if (error instanceof SyncError) {
    return error.code;
  }
  return isStorageFullError(error) ? 'storageFull' : 'failed';
}

// The id of a title is that of its document.
const listFocusedIds = editor =>
  [...editor.sessions].map(({view, documentId}) =>
    view?.focusedId === TITLE_ID ? documentId : view?.focusedId,
  );

export const SyncStore = types
  .model('SyncStore', {
    isSyncing: false,
    /** The code of the error that ended the last cycle. */
    errorCode: types.maybeNull(types.string),
    waitingCount: 0,
    lastSyncedAt: types.maybeNull(types.number),
  })
  .views(self => ({
    get isSupported() {
      return getEnv(self).services.syncStore.isSupported;
    },

    get isLocalOnly() {
      return !self.isSupported || self.errorCode === 'unavailable';
    },

    /** True while sync waits for the writer's consent to upload. */
    get isPaused() {
      return ['accountSwitched', 'zoneDeleted'].includes(self.errorCode);
    },

    /** A key of `sync.status` in the locale files. */
    get status() {
      if (!self.isSupported) {
        return 'unavailable';
      }
      if (BLOCKING_CODES.has(self.errorCode)) {
        return self.errorCode;
      }
      if (self.isSyncing) {
        return 'syncing';
      }
      if (self.errorCode) {
        return STATUSES_BY_CODE[self.errorCode] ?? 'failed';
      }
      return self.waitingCount > 0 || self.lastSyncedAt === null
        ? 'waiting'
        : 'synced';
    },
  }))
  .actions(self => ({
    setFields(fields) {
      Object.assign(self, fields);
    },
  }))
  .actions(self => {
    const {services, database} = getEnv(self);
    const {syncStore, files, connectivity} = services;
    const scheduler = createSyncScheduler(runCycle);
    let subscriptions = [];
    let countTimer = null;

    // A failed read leaves the last values, and the next cycle reports its cause.
    const refreshProgress = () =>
      database
        .read(async reader => ({
          waitingCount: await countWaitingChanges(reader),
          lastSyncedAt: (await getSyncState(reader)).lastSyncedAt,
        }))
        .then(self.setFields, () => {});

    async function runCycle() {
      const {editor} = getRoot(self);
      const outcome = {error: null, isPullCompleted: false};
      self.setFields({isSyncing: true});
      try {
        await require('../sync/sync_cycle').runSyncCycle({
          database,
          files,
          syncStore,
          flushDrafts: editor.flushDrafts,
          getFocusedIds: () => listFocusedIds(editor),
          onPagePulled: () => self.setFields({errorCode: null}),
          onPullCompleted: () =>
            Object.assign(outcome, {isPullCompleted: true}),
        });
      } catch (error) {
        outcome.error = error;
      }
      if (outcome.error?.code !== 'unavailable') {
        await refreshProgress();
      }
      self.setFields({
        isSyncing: false,
        errorCode: outcome.error && getErrorCode(outcome.error),
      });
      return {...outcome, hasWaitingChanges: self.waitingCount > 0};
    }

    async function countChanges() {
      countTimer = null;
      await refreshProgress();
      if (self.waitingCount > 0) {
        scheduler.scheduleSync();
      }
    }

    function handleCommit({topics, origin}) {
      const isEdit =
        origin !== 'sync' &&
        Object.keys(RECORD_TYPES).some(type => topics.has(type));
      if (isEdit && self.errorCode !== 'unavailable') {
        countTimer ??= setTimeout(countChanges, COUNT_DELAY_MS);
      }
    }

    const syncNow = async () => (self.isSupported ? scheduler.syncNow() : null);

    // A running cycle began with the previous account or network.
    async function restartSync() {
      if (self.isSyncing) {
        await syncNow();
      }
      await syncNow();
    }

    return {
      syncNow,

      start() {
        if (self.isSupported) {
          subscriptions = [
            database.subscribe(handleCommit),
            syncStore.subscribe(restartSync),
            connectivity.subscribe(isOnline => isOnline && restartSync()),
          ];
          refreshProgress();
        }
        syncNow();
      },

      resume() {
        scheduler.setActive(true);
        syncNow();
      },

      /** Uses the seconds that the system grants in the background. An unfinished cycle resumes later. */
      suspend() {
        scheduler.setActive(false);
        if (self.errorCode === null) {
          syncNow();
        }
      },

      stop() {
        scheduler.setActive(false);
        clearTimeout(countTimer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      },

      /**
       * Resolves with whether Trash may purge expired documents. A syncing device
       * first pulls, because another one may have restored them. Never rejects.
       */
      async canAutoPurge() {
        const outcome = await syncNow();
        return (
          Boolean(outcome?.isPullCompleted) || self.isLocalOnly || self.isPaused
        );
      },

      /** Ends a pause: merges this device's library into the account that is signed in. */
      async uploadLibrary() {
        // The pause may have ended meanwhile. While it lasts, a cycle writes nothing.
        await syncNow();
        const accountId = self.isPaused ? await syncStore.available() : null;
        if (accountId !== null) {
          await database.write(
            transaction => resetSyncState(transaction, accountId),
            {origin: 'sync'},
          );
          self.setFields({errorCode: null});
          syncNow();
        }
      },
    };
  })
  .actions(createConflictActions);
