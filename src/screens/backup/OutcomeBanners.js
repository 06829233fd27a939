import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/controls/banner';
import {formatFileSize} from '../../i18n/formatting';
import {isStorageFullError} from '../../utils/errors';
import {MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES} from '../../utils/limits';

const describeFailedStage = (t, {stage, error: {fileName}}) =>
  stage === 'opening' && fileName
    ? t('backup.failed.file', {fileName})
    : t(`backup.failed.${stage}`);

function describeFailure(t, {stage, error}) {
  if (isStorageFullError(error)) {
    return t('common.storageFull');
  }
  return stage === 'restoring'
    ? t('backup.restoreIncomplete')
    : t(`backup.reason.${error.reason ?? 'unknown'}`, {
        size: formatFileSize(MAX_ARCHIVE_BYTES),
        entryCount: MAX_ARCHIVE_ENTRIES,
      });
}

const BANNER_BUILDERS = {
  backedUp: (
    t,
    {
      documentCount,
      sizeBytes,
      missingAttachmentCount,
      hasUnsavedChanges,
      partCount,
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
    partCount > 1 && {
      icon: 'archive',
      title: t('backup.parts.saved', {count: partCount}),
      message: t('backup.parts.explanation'),
    },
    missingAttachmentCount > 0 && {
      title: t('backup.missingOnDevice', {count: missingAttachmentCount}),
    },
    hasUnsavedChanges && {title: t('exporter.unsavedChanges')},
  ],
  notSaved: t => [
    {title: t('backup.notSaved'), message: t('backup.notSavedDetail')},
  ],
  partlySaved: (t, {part}) => [
    {
      tone: 'danger',
      title: t('backup.parts.partlySaved'),
      message: t('backup.parts.partlySavedDetail', {
        number: part.number,
        partCount: part.count,
      }),
    },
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
      title: describeFailedStage(t, outcome),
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
