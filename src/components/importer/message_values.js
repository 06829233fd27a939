import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRIES,
  MAX_ATTACHMENT_BYTES,
  MAX_FOLDER_DEPTH,
  MAX_TEXT_BYTES,
} from '../../utils/limits';

const MEGABYTE = 1024 * 1024;

/** The placeholders with which `importer.skipped` and `importer.failure` name a limit. */
export const LIMIT_VALUES = {
  textMegabytes: MAX_TEXT_BYTES / MEGABYTE,
  attachmentMegabytes: MAX_ATTACHMENT_BYTES / MEGABYTE,
  archiveGigabytes: MAX_ARCHIVE_BYTES / MEGABYTE / 1024,
  archiveEntryCount: MAX_ARCHIVE_ENTRIES,
  folderDepth: MAX_FOLDER_DEPTH,
};
