import {comparer, makeObservable, observable, runInAction} from 'mobx';
import {loadDocument} from '../../database/documents';
import {createTitleBlock, TITLE_ID} from '../../editor/block_sequence';
import {saveDrafts} from '../../sync/save_drafts';
import {indexById} from '../../utils/collections';

const FIRST_SCREEN_BLOCK_COUNT = 100;
const WRITE_BATCH_SIZE = 500;
const SAVE_DELAY_MS = 200;
const RETRY_DELAY_MS = 2000;

const isSameBlock = (first, second) =>
  first?.type === second?.type &&
  first?.sortKey === second?.sortKey &&
  comparer.structural(first?.content, second?.content);

const indexStoredBlocks = ({title, blocks}) =>
  indexById([createTitleBlock(title), ...blocks]);

/**
 * Keeps an open document and its stored rows in step. It writes the edited
 * blocks, retries until a write succeeds, and reports what others have stored
 * through `onReload(document, changes)`, leaving out blocks with a draft.
 */
export class DraftSaver {
  dirtyIds = new Set();
  /** The blocks edited since the latest batch began. */
  recentIds = new Set();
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
      loadDocument(reader, this.documentId, {
        blockLimit: isPartial ? FIRST_SCREEN_BLOCK_COUNT : null,
      }),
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
    for (const id of ids) {
      this.dirtyIds.add(id);
      this.recentIds.add(id);
    }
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

  /**
   * Text that moves is stored in its new block before it leaves the old one, so
   * a kill between two batches loses none. The last insertion of a paste leads,
   * because it holds the text that followed the caret.
   */
  orderIds(idSet) {
    const ids = [...idSet];
    const storedIds = ids.filter(id => this.baseBlocks.has(id));
    return [
      ...ids.filter(id => !this.baseBlocks.has(id)).reverse(),
      ...storedIds.filter(id => this.getDraft(id)),
      ...storedIds.filter(id => !this.getDraft(id)),
    ];
  }

  /** Writes in batches. An edit made meanwhile goes ahead of the remaining ones. */
  async writeDrafts() {
    let queuedIds = this.orderIds(this.dirtyIds);
    while (queuedIds.length > 0) {
      this.recentIds.clear();
      await this.writeBatch(new Set(queuedIds.splice(0, WRITE_BATCH_SIZE)));
      if (queuedIds.length > 0) {
        queuedIds = this.orderIds(this.recentIds).concat(queuedIds);
      }
    }
  }

  async writeBatch(ids) {
    const dirtyIds = [...ids].filter(id => this.dirtyIds.has(id));
    const drafts = dirtyIds.map(id => ({
      id,
      base: this.baseBlocks.get(id) ?? null,
      draft: this.getDraft(id),
    }));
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
