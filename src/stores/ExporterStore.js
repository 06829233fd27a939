import {getEnv, getRoot, types} from 'mobx-state-tree';
import {formatDate} from '../i18n/formatting';
import {i18n} from '../i18n/i18n';

export const ExporterStore = types.model('ExporterStore', {}).actions(self => {
  const getExportDirectory = () =>
    `${getEnv(self).services.files.cacheDirectory}/exports`;

  return {
    // The app that received a share can read the file long after the share
    // sheet has closed, so exports stay until the next launch.
    start: () => getEnv(self).services.files.remove(getExportDirectory()),

    /** Resolves with the file from formats/document_export.js, plus `hasUnsavedChanges`. */
    async exportDocument({documentId, format, signal, onProgress = () => {}}) {
      const environment = getEnv(self);
      const isFlushed = await getRoot(self).editor.flushDrafts();
      const file = await require('../formats/document_export').exportDocument(
        environment,
        {
          documentId,
          format,
          directory: `${getExportDirectory()}/${environment.database.createId()}`,
          localization: {
            language: i18n.language,
            t: i18n.t,
            formatDay: day => formatDate(day, 'date'),
          },
          signal,
          onProgress,
        },
      );
      return {...file, hasUnsavedChanges: !isFlushed};
    },
  };
});
