import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import {
  countActiveDocuments,
  DocumentLimitError,
} from '../database/document_limit';
import {discardImports} from '../formats/import/discard_imports';
import {ImportError} from '../formats/import/import_error';
import {getImportDirectory} from '../formats/import/paths';
import {isStorageFullError} from '../utils/errors';
import {FREE_DOCUMENT_LIMIT} from '../utils/limits';

const IDLE_STATE = {status: 'idle', plan: null, result: null, failure: null};

function describeFailure(error) {
  if (error.code === 'ERR_CANCELLED') {
    return null;
  }
  if (error instanceof ImportError) {
    return {reason: error.reason, fileName: error.fileName};
  }
  return {reason: isStorageFullError(error) ? 'storageFull' : 'unknown'};
}

export const ImporterStore = types
  .model('ImporterStore', {
    status: types.optional(
      types.enumeration([
        'idle',
        'reading',
        'reviewing',
        'importing',
        'finished',
      ]),
      'idle',
    ),
    isPicking: false,
    isCancelling: false,
    processedCount: 0,
    totalCount: 0,
  })
  .volatile(() => ({
    plan: null,
    /** The result of runImport. */
    result: null,
    /** {reason, fileName?} of the last step, if it failed. */
    failure: null,
  }))
  .views(self => ({
    /** The notes of the plan that will not go to Trash. */
    get activeNotes() {
      return self.plan?.notes.filter(note => !note.isTrashed) ?? [];
    },
    get folderCount() {
      const paths = self.activeNotes.flatMap(({folderNames}) =>
        folderNames.map((name, index) =>
          folderNames.slice(0, index + 1).join('/'),
        ),
      );
      return new Set(paths).size;
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    const {files, pickers} = services;
    let abortController = null;
    // Settles when the cache directory and the database are ready for a new import.
    let cleanup = Promise.resolve();
    let runningImport = null;

    function removeUnpackedFiles() {
      // The next import and the next launch both try again.
      cleanup = cleanup
        .then(() => files.remove(getImportDirectory(files)))
        .catch(() => {});
    }

    function beginStep(status) {
      abortController = new AbortController();
      Object.assign(self, {status, failure: null, isCancelling: false});
      return abortController.signal;
    }

    function finishImport(result) {
      Object.assign(self, {status: 'finished', plan: null, result});
      removeUnpackedFiles();
    }

    function* readFiles(pickedFiles) {
      const {planImport} = require('../formats/import/plan_import');
      const {createEmptyResult} = require('../formats/import/run_import');
      Object.assign(self, IDLE_STATE);
      const signal = beginStep('reading');
      yield cleanup;
      const plan = yield planImport(services, pickedFiles, {signal});
      if (plan.notes.length > 0) {
        Object.assign(self, {status: 'reviewing', plan});
      } else {
        finishImport(createEmptyResult(plan));
      }
    }

    return {
      start() {
        cleanup = discardImports({database, files}).catch(() => {});
        removeUnpackedFiles();
        return cleanup;
      },

      async stop() {
        abortController?.abort();
        await Promise.allSettled([runningImport, cleanup]);
      },

      async countFreeSlots() {
        return Math.max(
          FREE_DOCUMENT_LIMIT - (await database.read(countActiveDocuments)),
          0,
        );
      },

      /** Asks for files and counts their notes. Writes nothing to the library. */
      chooseFiles: flow(function* () {
        if (self.isPicking) {
          return;
        }
        self.isPicking = true;
        try {
          const pickedFiles = yield pickers.pickFiles({allowsMultiple: true});
          if (pickedFiles.length > 0) {
            yield* readFiles(pickedFiles);
          }
        } catch (error) {
          Object.assign(self, IDLE_STATE, {failure: describeFailure(error)});
          removeUnpackedFiles();
        } finally {
          self.isPicking = false;
        }
      }),

      /**
       * Imports `notes` of the plan, by default all. Throws DocumentLimitError. After
       * any other failure or a cancellation, the plan is ready for another attempt.
       */
      importNotes: flow(function* (notes = self.plan?.notes) {
        if (self.status !== 'reviewing') {
          return;
        }
        const signal = beginStep('importing');
        // The total that the user saw leaves out the notes that go to Trash.
        self.totalCount = Math.min(
          notes.length,
          self.activeNotes.length || Infinity,
        );
        self.processedCount = 0;
        try {
          const {runImport} = require('../formats/import/run_import');
          runningImport = runImport({database, files}, self.plan, {
            notes,
            signal,
            isSubscribed: getParent(self).billing.isSubscribed,
            onProgress: self.setProcessedCount,
          });
          finishImport(yield runningImport);
        } catch (error) {
          self.status = 'reviewing';
          if (error instanceof DocumentLimitError) {
            throw error;
          }
          self.failure = describeFailure(error);
        } finally {
          runningImport = null;
        }
      }),

      setProcessedCount(count) {
        self.processedCount = Math.min(count, self.totalCount);
      },

      cancel() {
        self.isCancelling = true;
        abortController?.abort();
      },

      /** Returns to the first step. An import that is writing continues. */
      reset() {
        if (self.status === 'reading') {
          self.cancel();
        } else if (self.status !== 'importing') {
          Object.assign(self, IDLE_STATE);
          removeUnpackedFiles();
        }
      },
    };
  });
