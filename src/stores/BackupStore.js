import {getEnv, getRoot, types} from 'mobx-state-tree';
import {hasOwnDocuments} from '../database/backup';
import {i18n} from '../i18n/i18n';
import {waitForAbort} from '../utils/cancellation';
import {toDay} from '../utils/dates';
import {getBackupProfile, restoreProfile} from './backup/profile';

const STORAGE_KEY = 'lastBackupAt';

function buildFileName(createdAt, {number, count}) {
  const name = i18n.t('backup.fileName', {day: toDay(createdAt)});
  return `${count > 1 ? i18n.t('backup.parts.fileName', {name, number, partCount: count}) : name}.zip`;
}

/**
 * Runs one backup or restore at a time. `stage` is 'idle', 'backingUp', 'saving',
 * 'opening', 'reviewing' or 'restoring'. `part` is the {number, count} of the
 * archive being compressed or saved. `outcome` is how the last job ended: {kind, ...},
 * where `kind` is 'backedUp', 'notSaved', 'partlySaved' (with the first unsaved `part`),
 * 'restored', 'restoreCancelled' or 'failed' (with the `error` and the `stage` it ended).
 */
export const BackupStore = types
  .model('BackupStore', {lastBackupAt: types.maybeNull(types.number)})
  .volatile(() => ({
    stage: 'idle',
    fraction: 0,
    isCancelling: false,
    part: null,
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
      self.setFields({stage: 'idle', part: null, openedBackup: null, outcome});
    }

    const getPartialOutcome = () =>
      self.part?.number > 1 ? {kind: 'partlySaved', part: self.part} : null;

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
        return self.stage === 'restoring'
          ? {kind: 'restoreCancelled'}
          : getPartialOutcome();
      });
      if (self.stage !== 'reviewing') {
        await finishJob(outcome);
      }
    }

    async function writeAndSaveBackup() {
      const progress = enterStage('backingUp');
      const {
        compressPart,
        stageBackup,
      } = require('../formats/backup/write_backup');
      const {editor, settings} = getRoot(self);
      const isFlushed = await editor.flushDrafts();
      const createdAt = database.getTime();
      const {parts, ...counts} = await stageBackup(environment, {
        ...progress,
        ...getBackupProfile(settings, files),
        fallbackName: i18n.t('common.untitled'),
        directory: `${workDirectory}/${database.createId()}`,
      });
      let sizeBytes = 0;
      // Android's dialog saves one file, and the device needs space for only one archive.
      for (const part of parts) {
        const fileName = buildFileName(createdAt, part);
        const path = `${workDirectory}/${fileName}`;
        self.setFields({stage: 'backingUp', part});
        sizeBytes += await compressPart(services, part, {
          ...progress,
          target: path,
        });
        self.setFields({stage: 'saving'});
        if (
          !(await pickers.saveFile({path, fileName, mime: 'application/zip'}))
        ) {
          return getPartialOutcome() ?? {kind: 'notSaved'};
        }
        await files.remove(path);
      }
      await settingsStorage.setItem(STORAGE_KEY, String(createdAt));
      self.setFields({lastBackupAt: createdAt});
      return {
        kind: 'backedUp',
        ...counts,
        sizeBytes,
        partCount: parts.length,
        hasUnsavedChanges: !isFlushed,
      };
    }

    async function pickAndOpenBackup() {
      const progress = enterStage('opening');
      const sources = await pickers.pickFiles({allowsMultiple: true});
      if (sources.length === 0) {
        return null;
      }
      const directory = `${workDirectory}/${database.createId()}`;
      const backup = await require('../formats/backup/read_backup')
        .openBackup(services, {...progress, sources, directory})
        .finally(() =>
          Promise.all(sources.map(({path}) => files.remove(path))),
        );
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
        await restoreProfile(settings, files, backup.parts[0]);
      }
      return {
        kind: 'restored',
        ...counts,
        parts: backup.parts,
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
