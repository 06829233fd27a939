import {getEnv, getRoot, types} from 'mobx-state-tree';
import {hasOwnDocuments} from '../database/backup';
import {i18n} from '../i18n/i18n';
import {waitForAbort} from '../utils/cancellation';
import {toDay} from '../utils/dates';
import {getBackupProfile, restoreProfile} from './backup/profile';

const STORAGE_KEY = 'lastBackupAt';

/**
 * Runs one backup or restore at a time. `stage` is 'idle', 'backingUp', 'saving',
 * 'opening', 'reviewing' or 'restoring'. `outcome` is how the last job ended:
 * {kind, ...}, where `kind` is 'backedUp', 'notSaved', 'restored',
 * 'restoreCancelled' or 'failed' (with the `error` and the `stage` it ended).
 */
export const BackupStore = types
  .model('BackupStore', {lastBackupAt: types.maybeNull(types.number)})
  .volatile(() => ({
    stage: 'idle',
    fraction: 0,
    isCancelling: false,
    openedBackup: null,
    outcome: null,
  }))
  .actions(self => ({
    setFields(fields) {
      Object.assign(self, fields);
    },
  }))
  .actions(self => {
    const environment = getEnv(self);
    const {database, services} = environment;
    const {files, pickers, settingsStorage} = services;
    const workDirectory = `${files.cacheDirectory}/backup`;
    let controller = null;

    function enterStage(stage) {
      self.setFields({stage, fraction: 0, isCancelling: false, outcome: null});
      return {
        signal: controller.signal,
        onProgress: fraction => self.setFields({fraction}),
      };
    }

    async function finishJob(outcome) {
      // What cannot be removed now is removed at the next launch.
      await files.remove(workDirectory).catch(() => {});
      self.setFields({stage: 'idle', openedBackup: null, outcome});
    }

    /** `job` resolves with its outcome, or after it has entered the review. */
    async function runJob(requiredStage, job) {
      if (self.stage !== requiredStage) {
        return;
      }
      controller = new AbortController();
      const outcome = await job().catch(error => {
        if (!controller.signal.aborted) {
          return {kind: 'failed', stage: self.stage, error};
        }
        return self.stage === 'restoring' ? {kind: 'restoreCancelled'} : null;
      });
      if (self.stage !== 'reviewing') {
        await finishJob(outcome);
      }
    }

    async function writeAndSaveBackup() {
      const progress = enterStage('backingUp');
      const {editor, settings} = getRoot(self);
      const isFlushed = await editor.flushDrafts();
      const createdAt = database.getTime();
      const fileName = `${i18n.t('backup.fileName', {day: toDay(createdAt)})}.zip`;
      const path = `${workDirectory}/${fileName}`;
      const summary =
        await require('../formats/backup/write_backup').writeBackup(
          environment,
          {
            ...progress,
            ...getBackupProfile(settings, files),
            fallbackName: i18n.t('common.untitled'),
            stagingDirectory: `${workDirectory}/${database.createId()}`,
            target: path,
          },
        );
      self.setFields({stage: 'saving', fraction: 1});
      if (
        !(await pickers.saveFile({path, fileName, mime: 'application/zip'}))
      ) {
        return {kind: 'notSaved'};
      }
      await settingsStorage.setItem(STORAGE_KEY, String(createdAt));
      self.setFields({lastBackupAt: createdAt});
      return {kind: 'backedUp', ...summary, hasUnsavedChanges: !isFlushed};
    }

    async function pickAndOpenBackup() {
      const progress = enterStage('opening');
      const [file] = await pickers.pickFiles();
      if (!file) {
        return null;
      }
      const directory = `${workDirectory}/${database.createId()}`;
      const backup = await require('../formats/backup/read_backup')
        .openBackup(services, {...progress, source: file.path, directory})
        .finally(() => files.remove(file.path));
      const isLibraryEmpty = !(await database.read(hasOwnDocuments));
      self.setFields({
        stage: 'reviewing',
        openedBackup: {...backup, isLibraryEmpty},
      });
      return null;
    }

    async function mergeOpenedBackup({includesProfile}) {
      const progress = enterStage('restoring');
      const {editor, settings, sync} = getRoot(self);
      const backup = self.openedBackup;
      // Restored ahead of a pull, text that iCloud has since replaced or deleted
      // would return on every device, as a conflict copy or a block.
      await Promise.race([waitForAbort(progress.signal), sync.syncNow()]);
      await editor.flushDrafts();
      const counts =
        await require('../formats/backup/restore_backup').restoreBackup(
          environment,
          backup,
          progress,
        );
      if (includesProfile) {
        await restoreProfile(settings, files, backup);
      }
      return {
        kind: 'restored',
        ...counts,
        invalidCount: backup.contents.invalidCount,
      };
    }

    return {
      async load() {
        self.setFields({
          lastBackupAt:
            Number(await settingsStorage.getItem(STORAGE_KEY)) || null,
        });
      },
      start: () => files.remove(workDirectory),
      stop: () => controller?.abort(),

      createBackup: () => runJob('idle', writeAndSaveBackup),
      chooseBackup: () => runJob('idle', pickAndOpenBackup),
      restoreBackup: options =>
        runJob('reviewing', () => mergeOpenedBackup(options)),

      cancelJob() {
        self.isCancelling = true;
        controller.abort();
      },

      /** Drops a backup under review and the last outcome. A running job continues. */
      async dismissResult() {
        if (self.stage === 'reviewing') {
          await finishJob(null);
        }
        self.setFields({outcome: null});
      },
    };
  });
