// What differs between the apps that people import from. Each source overrides
// parts of PLAIN_SOURCE, which reads our own ZIP, Joplin, Notesnook and Apple Notes.
import {getFileExtension} from '../../utils/attachment_paths';
import {parseTime} from '../markdown/front_matter';
import {isDocumentPath} from '../markdown/references';
import {BEAR_TAG_PATTERN, OBSIDIAN_TAG_PATTERN} from './inline_tags';
import {getDirectoryPrefix, getFileName, removeExtension} from './paths';

const BUNDLE_TEXT_PATTERN =
  /(?:^|\/)[^/]+\.text(?:bundle|pack)\/text\.(?:md|markdown|txt)$/i;
const BUNDLE_CONTENT_PATTERN =
  /\.textbundle\/|\.textpack\/(?:assets\/|info\.json$)/i;
const BUNDLE_DIRECTORY_PATTERN = /\.(?:textbundle|textpack|bear2bk)$/i;
const NOTION_ID_PATTERN = / [\da-f]{32}$/;

const getDirectoryNames = path => path.split('/').slice(0, -1);

const PLAIN_SOURCE = {
  id: 'markdown',
  tagPattern: null,
  isNote: path =>
    isDocumentPath(path) && !/(?:^|\/)(?:_resources|attachments)\//i.test(path),
  /** Metadata files are neither imported nor listed as skipped. */
  isMetadata: () => false,
  /**
   * Returns {title, folderNames, fields?, isTrashed?, assetPrefix?, skipReason?}.
   * `fields` are document fields. Files under `assetPrefix` belong to the note, linked or not.
   */
  describeNote: ({path, displayName}) => ({
    title: displayName ?? removeExtension(getFileName(path)),
    folderNames: getDirectoryNames(path),
  }),
  prepareMarkdown: markdown => markdown,
  getUnusedReason: () => 'unusedFile',
  /** The name under which a file is attached or reported. */
  getDisplayName: getFileName,
};

const OBSIDIAN_SOURCE = {
  ...PLAIN_SOURCE,
  id: 'obsidian',
  tagPattern: OBSIDIAN_TAG_PATTERN,
  isMatch: paths => paths.some(path => /(?:^|\/)\.obsidian\//.test(path)),
  isNote: isDocumentPath,
};

const NOTION_SOURCE = {
  ...PLAIN_SOURCE,
  id: 'notion',
  isMatch: paths => paths.some(path => / [\da-f]{32}\.(?:md|html)$/.test(path)),
  isNote: path => getFileExtension(path) === 'md',
  describeNote: ({path}) => ({
    title: removeExtension(getFileName(path)).replace(NOTION_ID_PATTERN, ''),
    folderNames: getDirectoryNames(path)
      .filter(name => !/^Export-[\da-f-]{36}/.test(name))
      .map(name => name.replace(NOTION_ID_PATTERN, '')),
  }),
  prepareMarkdown: markdown =>
    markdown.replace(/^[ \t]*<\/?aside>[ \t]*$/gm, ''),
  getDisplayName: path =>
    getFileName(path).replace(/ [\da-f]{32}(?=(?:_all)?\.\w+$)/, ''),
  getUnusedReason: path =>
    ({csv: 'notionTable', html: 'notionHtml'})[getFileExtension(path)] ??
    'unusedFile',
};

async function readBearInfo(entry) {
  try {
    return JSON.parse(await entry.readText())['net.shinyfrog.bear'] ?? {};
  } catch {
    // info.json is optional, and the text imports without it.
    return {};
  }
}

async function describeBundle({path, sizeBytes}, entriesByPath) {
  const prefix = getDirectoryPrefix(path);
  const info = await readBearInfo(entriesByPath.get(`${prefix}info.json`));
  const directoryNames = getDirectoryNames(path);
  const isEncrypted = Boolean(info.encrypted) && sizeBytes === 0;
  return {
    title: directoryNames[directoryNames.length - 1].replace(
      BUNDLE_DIRECTORY_PATTERN,
      '',
    ),
    folderNames: directoryNames.filter(
      name => !BUNDLE_DIRECTORY_PATTERN.test(name),
    ),
    fields: {
      createdAt: parseTime(info.creationDate),
      updatedAt: parseTime(info.modificationDate),
      isFavorite: Boolean(info.pinned),
    },
    isTrashed: Boolean(info.trashed),
    assetPrefix: `${prefix}assets/`,
    skipReason: isEncrypted ? 'encryptedNote' : null,
  };
}

const TEXT_BUNDLE_SOURCE = {
  ...PLAIN_SOURCE,
  id: 'textBundle',
  tagPattern: BEAR_TAG_PATTERN,
  isMatch: paths => paths.some(path => BUNDLE_TEXT_PATTERN.test(path)),
  isNote: path =>
    BUNDLE_TEXT_PATTERN.test(path) ||
    (!BUNDLE_CONTENT_PATTERN.test(path) && PLAIN_SOURCE.isNote(path)),
  isMetadata: path =>
    /(?:^|\/)(?:info|tags|backup)\.json$/.test(path) &&
    !path.includes('/assets/'),
  describeNote: (entry, entriesByPath) =>
    BUNDLE_TEXT_PATTERN.test(entry.path)
      ? describeBundle(entry, entriesByPath)
      : PLAIN_SOURCE.describeNote(entry),
  // Bear stores an attachment's display options in a comment after its link.
  prepareMarkdown: markdown =>
    markdown.replace(/\)<!-- ?\{[^{}\n]{0,500}\} ?-->/g, ')'),
};

const SOURCES = [OBSIDIAN_SOURCE, TEXT_BUNDLE_SOURCE, NOTION_SOURCE];

export const detectSource = paths =>
  SOURCES.find(source => source.isMatch(paths)) ?? PLAIN_SOURCE;
