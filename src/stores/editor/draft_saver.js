import {comparer, makeObservable, observable, runInAction} from 'mobx';
import {loadDocument} from '../../database/documents';
import {loadPartialDocument} from '../../database/partial_documents';
import {createTitleBlock, TITLE_ID} from '../../editor/block_sequence';
import {saveDrafts} from '../../sync/save_drafts';
import {indexById, splitIntoBatches} from '../../utils/collections';

const FIRST_SCREEN_BLOCK_COUNT = 100;
const WRITE_BATCH_SIZE = 500;
const SAVE_DELAY_MS = 200;
const RETRY_DELAY_MS = 2000;

const isSameBlock = (first, second) =>
  first?.type === second?.type &&
  first?.sortKey === second?.sortKey &&
  comparer.structural(first?.content, second?.content);

// Text that moves between blocks is stored in its new block before it leaves
// the old one, so that a kill between two batches loses none.
const orderDrafts = drafts => [
  ...drafts.filter(({base}) => !base),
  ...drafts.filter(({base, draft}) => base && draft),
  ...drafts.filter(({base, draft}) => base && !draft),
];

const indexStoredBlocks = ({title, blocks}) =>
  indexById([createTitleBlock(title), ...blocks]);

/**
 * Keeps an open document and its stored rows in step. It writes the edited
 * blocks, retries until a write succeeds, and reports what others have stored
 * through `onReload(document, changes)`, leaving out blocks with a draft.
 */
export class DraftSaver {
  dirtyIds = new Set();
  /** The error of the latest write, or null when it succeeded. */
  error = null;
  needsReload = false;
  queueTail = Promise.resolve();
  timer = null;

  constructor({database, documentId, getDraft, onReload, onSave}) {
    Object.assign(this, {database, documentId, getDraft, onReload, onSave});
    this.origin = `editor:${database.createId()}`;
    makeObservable(this, {error: observable.ref});
  }

  /**
   * Reads the document, or null when it does not exist, and follows it until
   * `stop`. With `isPartial` it has only the blocks of a first screen, and the
   * next flush reports the others.
   */
  async load({isPartial}) {
    const document = await this.database.read(reader =>
      isPartial
        ? loadPartialDocument(reader, this.documentId, FIRST_SCREEN_BLOCK_COUNT)
        : loadDocument(reader, this.documentId),
    );
    if (document && !this.isStopped) {
      this.baseBlocks = indexStoredBlocks(document);
      this.needsReload =
        isPartial && document.blocks.length === FIRST_SCREEN_BLOCK_COUNT;
      this.unsubscribe = this.database.subscribe(({documentIds, origin}) => {
        if (origin !== this.origin && documentIds.has(this.documentId)) {
          this.needsReload = true;
          this.flush();
        }
      });
    }
    return document;
  }

  stop() {
    this.isStopped = true;
    this.unsubscribe?.();
    clearTimeout(this.timer);
  }

  markDirty(ids) {
    ids.forEach(id => this.dirtyIds.add(id));
    this.scheduleFlush(SAVE_DELAY_MS);
  }

  // A running timer is not restarted, so continuous typing is saved too.
  scheduleFlush(delayMs) {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => this.flush(), delayMs);
    }
  }

  /** Writes every draft now. Resolves to false when that failed; it never rejects. */
  flush() {
    clearTimeout(this.timer);
    this.timer = null;
    this.queueTail = this.queueTail.then(async () => {
      const error = await this.synchronize().then(
        () => null,
        failure => failure,
      );
      const isSaved = !error;
      runInAction(() => {
        this.error = error;
      });
      if (isSaved) {
        this.onSave();
      } else {
        this.scheduleFlush(RETRY_DELAY_MS);
      }
      return isSaved;
    });
    return this.queueTail;
  }

  async synchronize() {
    await this.writeDrafts();
    if (this.needsReload) {
      await this.reload();
    }
  }

  async writeDrafts() {
    const drafts = [...this.dirtyIds].map(id => ({
      id,
      base: this.baseBlocks.get(id) ?? null,
      draft: this.getDraft(id),
    }));
    const batches = splitIntoBatches(orderDrafts(drafts), WRITE_BATCH_SIZE);
    for (const batch of batches) {
      await this.writeBatch(batch);
    }
  }

  async writeBatch(drafts) {
    const changed = drafts.filter(({base, draft}) => !isSameBlock(base, draft));
    const baseTitle = this.baseBlocks.get(TITLE_ID);
    const title = changed.find(({id}) => id === TITLE_ID)?.draft ?? baseTitle;
    if (changed.length > 0) {
      const {isMerged} = await this.database.write(
        transaction =>
          saveDrafts(transaction, {
            documentId: this.documentId,
            title: {base: baseTitle.content.text, draft: title.content.text},
            blocks: changed.filter(({id}) => id !== TITLE_ID),
          }),
        {origin: this.origin},
      );
      this.needsReload ||= isMerged;
    }
    for (const {id, draft} of drafts) {
      this.setBase(id, draft);
      if (this.getDraft(id) === draft) {
        this.dirtyIds.delete(id);
      }
    }
  }

  setBase(id, block) {
    if (block) {
      this.baseBlocks.set(id, block);
    } else {
      this.baseBlocks.delete(id);
    }
  }

  async reload() {
    const document = await this.database.read(reader =>
      loadDocument(reader, this.documentId),
    );
    const storedBlocks = document
      ? indexStoredBlocks(document)
      : this.baseBlocks;
    const changedIds = [
      ...new Set([...this.baseBlocks.keys(), ...storedBlocks.keys()]),
    ].filter(id => !isSameBlock(this.baseBlocks.get(id), storedBlocks.get(id)));
    const cleanIds = changedIds.filter(id => !this.dirtyIds.has(id));
    // A block with a draft keeps its base, so that its next write merges.
    this.needsReload = cleanIds.length < changedIds.length;
    const changes = cleanIds.map(id => ({
      before: this.getDraft(id),
      after: storedBlocks.get(id) ?? null,
    }));
    cleanIds.forEach(id => this.setBase(id, storedBlocks.get(id)));
    this.onReload(document, changes);
  }
}
