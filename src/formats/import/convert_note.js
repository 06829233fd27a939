import {normalizeTagName, MAX_TAG_LENGTH} from '../../utils/library_names';
import {MAX_TITLE_LENGTH, truncateText} from '../../utils/limits';
import {deduplicateTags} from '../../utils/tags';
import {parseMarkdownDocument} from '../markdown';
import {parseDay} from '../markdown/front_matter';
import {quoteText} from '../markdown/inline_writer';
import {findInlineTags} from './inline_tags';
import {NoteReferences} from './note_references';

/** Returns the title to store, and moves its excess into a first block. */
function shortenTitle(title, blocks) {
  const line = title
    .split('\n')
    .map(part => part.trim())
    .join(' ')
    .trim();
  const head = truncateText(line, MAX_TITLE_LENGTH);
  if (head === line) {
    return line;
  }
  const spaceIndex = line.lastIndexOf(' ', head.length);
  const splitIndex = spaceIndex > head.length / 2 ? spaceIndex : head.length;
  blocks.unshift({
    type: 'paragraph',
    content: {text: quoteText(line.slice(splitIndex).trimStart())},
  });
  return line.slice(0, splitIndex);
}

function normalizeTags(names) {
  return deduplicateTags(
    names
      .map(name => truncateText(normalizeTagName(name), MAX_TAG_LENGTH))
      .filter(Boolean),
  );
}

/** Returns the text of `entry`, or null when it is not UTF-8 text. */
async function readNote(entry) {
  const markdown = await entry.readText().catch(() => null);
  const text = markdown?.replaceAll('\0', '');
  // Read as UTF-8, a binary or UTF-16 file starts with invalid bytes or is full of NULs.
  const isText =
    markdown !== null &&
    !text.startsWith('\ufffd\ufffd') &&
    text.length >= markdown.length * 0.75;
  return isText ? text : null;
}

/**
 * Reads `note` and returns {draft, attachments, problems}: a draft for
 * createDocuments, or null for an unreadable note, a Map from entry to attachment
 * record, and items for the skipped list.
 */
export async function convertNote(job, note) {
  const {source} = note.collection;
  const markdown = await readNote(note.entry);
  if (markdown === null) {
    return {
      draft: null,
      problems: [{reason: 'unreadableNote', name: note.title}],
    };
  }
  const references = new NoteReferences(job, note);
  const parsed = parseMarkdownDocument(source.prepareMarkdown(markdown), {
    defaultTitle: note.title,
    resolveReference: references.resolve,
  });
  const blocks = parsed.blocks.concat(references.attachUnlinkedAssets());
  const inlineTags = source.tagPattern
    ? findInlineTags(blocks, markdown, source.tagPattern)
    : [];
  const createdAt = parsed.createdAt ?? note.fields?.createdAt;
  const updatedAt =
    parsed.updatedAt ?? note.fields?.updatedAt ?? createdAt ?? job.startedAt;
  for (const {content} of blocks) {
    if (content.checked) {
      content.completedAt = updatedAt;
    }
  }
  const title = shortenTitle(parsed.title, blocks);
  const problems = references.problems.map(problem => ({
    ...problem,
    documentTitle: title || note.title,
  }));
  if (markdown.includes('\ufffd')) {
    problems.push({reason: 'damagedCharacters', name: note.title});
  }
  const draft = {
    id: job.getDocumentId(note),
    title,
    tags: normalizeTags(parsed.tags.concat(inlineTags)),
    dayDate: parsed.dayDate ?? parseDay(note.title),
    isFavorite: note.fields?.isFavorite,
    createdAt,
    updatedAt,
    deletedAt: note.isTrashed ? job.startedAt : null,
    blocks,
  };
  return {draft, attachments: references.attachments, problems};
}
