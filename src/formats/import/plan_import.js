import {throwIfAborted} from '../../utils/cancellation';
import {groupItems, splitIntoBatches} from '../../utils/collections';
import {MAX_TEXT_BYTES} from '../../utils/limits';
import {yieldToScreen} from '../../utils/scheduling';
import {collectEntries} from './collect_entries';
import {getImportDirectory, isSystemPath} from './paths';
import {createReferenceIndex} from './reference_index';
import {detectSource} from './sources';

const ENTRIES_PER_BATCH = 500;

// Shallow paths come first, so that a bare name resolves to the topmost file.
async function sortEntries(entries) {
  const items = [];
  for (const batch of splitIntoBatches(entries, ENTRIES_PER_BATCH)) {
    items.push(
      ...batch.map(entry => ({entry, depth: entry.path.split('/').length})),
    );
    await yieldToScreen();
  }
  return items
    .sort(
      (first, second) =>
        first.depth - second.depth ||
        (first.entry.path < second.entry.path ? -1 : 1),
    )
    .map(({entry}) => entry);
}

async function addCollection(plan, entries, signal) {
  const source = detectSource(entries.map(entry => entry.path));
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const {addTarget, findTarget} = createReferenceIndex();
  const collection = {source, findTarget};
  const assetEntries = [];
  const sortedEntries = await sortEntries(entries);
  for (const [index, entry] of sortedEntries.entries()) {
    if ((index + 1) % ENTRIES_PER_BATCH === 0) {
      await yieldToScreen();
    }
    throwIfAborted(signal);
    const {path, sizeBytes} = entry;
    if (isSystemPath(path) || source.isMetadata(path)) {
      continue;
    }
    if (!source.isNote(path)) {
      addTarget({entry});
      assetEntries.push(entry);
      plan.attachmentEntries.push({
        entry,
        skippedItem: {
          reason: source.getUnusedReason(path),
          name: source.getDisplayName(path),
        },
      });
      continue;
    }
    const description = await source.describeNote(entry, entriesByPath);
    const reason =
      sizeBytes > MAX_TEXT_BYTES ? 'noteTooLarge' : description.skipReason;
    if (reason) {
      plan.skipped.push({reason, name: description.title});
    } else {
      const note = Object.assign(description, {
        index: plan.notes.length,
        entry,
        collection,
      });
      plan.notes.push(note);
      addTarget({entry, note});
    }
  }
  collection.assetsByPrefix = groupItems(
    assetEntries,
    ({path}) => /^.*?\.text(?:bundle|pack)\/assets\//i.exec(path)?.[0],
  );
}

/**
 * Finds the notes in `collections` (see collect_entries.js) without reading their
 * text. Returns the plan for runImport: {notes, attachmentEntries, skipped}. A
 * note has `index`, `title`, `folderNames` and `isTrashed`; a skipped item has
 * `reason` and `name`.
 */
export async function buildImportPlan(collections, {signal} = {}) {
  const plan = {notes: [], attachmentEntries: [], skipped: []};
  for (const entries of collections) {
    await addCollection(plan, entries, signal);
  }
  return plan;
}

/**
 * Unpacks `pickedFiles` into getImportDirectory(files), which the caller removes
 * when it is done with the plan. Writes nothing to the library.
 */
export async function planImport(services, pickedFiles, {signal} = {}) {
  const {files} = services;
  const directory = getImportDirectory(files);
  try {
    await files.remove(directory);
    const collections = await collectEntries(services, pickedFiles, {
      directory,
      signal,
    });
    const plan = await buildImportPlan(collections, {signal});
    throwIfAborted(signal);
    return plan;
  } finally {
    await Promise.all(pickedFiles.map(file => files.remove(file.path)));
  }
}
