// The paths inside a backup archive.
import {ATTACHMENT_DIRECTORY} from '../../utils/attachment_paths';

export const BACKUP_FORMAT = 'ribbonleaf-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_PATH = 'ribbonleaf-backup.json';
const DATA_DIRECTORY = 'data';
export const PROFILE_PHOTO_PATH = `${DATA_DIRECTORY}/profile-photo.jpg`;
export const MARKDOWN_DIRECTORY = 'documents';
export const TRASH_MARKDOWN_DIRECTORY = 'trash';

/** What a restore extracts. The Markdown copies are for people and other apps. */
export const RESTORED_PATHS = [
  MANIFEST_PATH,
  DATA_DIRECTORY,
  ATTACHMENT_DIRECTORY,
];

/** A page is a JSON array of one of these. They are restored in this order. */
export const PAGE_KINDS = ['folders', 'documents', 'links'];

export const getPagePath = (kind, pageIndex) =>
  `${DATA_DIRECTORY}/${kind}-${pageIndex + 1}.json`;
