import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/controls/banner';
import {formatFileSize} from '../../i18n/formatting';
import {isStorageFullError} from '../../utils/errors';
import {MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES} from '../../utils/limits';

const getLimits = () => ({
  size: formatFileSize(MAX_ARCHIVE_BYTES),
  entryCount: MAX_ARCHIVE_ENTRIES,
});

function describeFailure(t, {stage, error}) {
  if (isStorageFullError(error)) {
    return t('common.storageFull');
  }
  return stage === 'restoring'
    ? t('backup.restoreIncomplete')
    : t(`backup.reason.${error.reason ?? 'unknown'}`, getLimits());
}

const BANNER_BUILDERS = {
  backedUp: (
    t,
    {
      documentCount,
      sizeBytes,
      missingAttachmentCount,
      hasUnsavedChanges,
      exceededLimit,
    },
  ) => [
    {
      icon: 'circle-check',
      tone: 'success',
      title: t('backup.saved'),
      message: t('backup.savedDetail', {
        count: documentCount,
        size: formatFileSize(sizeBytes),
      }),
    },
    missingAttachmentCount > 0 && {
      title: t('backup.missingOnDevice', {count: missingAttachmentCount}),
    },
    hasUnsavedChanges && {title: t('exporter.unsavedChanges')},
    exceededLimit && {
      tone: 'danger',
      title: t('backup.tooLargeToRestore', getLimits()),
    },
  ],
  notSaved: t => [
    {title: t('backup.notSaved'), message: t('backup.notSavedDetail')},
  ],
  restoreCancelled: t => [
    {
      title: t('backup.restoreCancelled'),
      message: t('backup.restoreIncomplete'),
    },
  ],
  failed: (t, outcome) => [
    {
      tone: 'danger',
      title: t(`backup.failed.${outcome.stage}`),
      message: describeFailure(t, outcome),
    },
  ],
};

export function OutcomeBanners({outcome}) {
  const {t} = useTranslation();
  return BANNER_BUILDERS[outcome.kind](t, outcome)
    .filter(Boolean)
    .map(props => <Banner key={props.title} {...props} />);
}
