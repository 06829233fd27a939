import {createAttachment} from '../../database/attachments';
import {getRecords} from '../../database/records';
import {mergeContent} from '../../editor/block_content';
import {
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../utils/attachment_paths';
import {setChecked} from '../../utils/check_state';

const loadMarkdown = () => require('../../formats/markdown');

/**
 * Copies blocks as Markdown. It remembers the last copy, so that pasting that
 * text in the app also restores what Markdown cannot carry, such as an image.
 */
export class BlockClipboard {
  copied = null;

  constructor({database, services}) {
    Object.assign(this, {database, services});
  }

  /** `fallbackText` stands for blocks that have no text. */
  async copyBlocks({documentId, blocks, fallbackText}) {
    // The newline tells a paste of this text from the same word typed.
    const text = `${loadMarkdown().serializeMarkdownBlocks(blocks) || fallbackText}\n`;
    await this.services.clipboard.setText(text);
    this.copied = {text, documentId, blocks};
  }

  async copyDocument({title, blocks}) {
    const body = loadMarkdown().serializeMarkdownBlocks(blocks);
    await this.services.clipboard.setText(
      [title, body].filter(Boolean).join('\n\n'),
    );
  }

  parseBlocks(text) {
    const now = this.database.getTime();
    return loadMarkdown()
      .parseMarkdownBlocks(text)
      .map(({type, content}) => ({
        type,
        content: content.checked ? setChecked(content, true, now) : content,
      }));
  }

  /** Returns the drafts to paste into `session` when `text` is the last copy, else null. */
  getCopiedBlocks(text, session) {
    if (text !== this.copied?.text) {
      return null;
    }
    const {documentId, blocks} = this.copied;
    // An attachment is purged with its document, so another document gets its own.
    const sourceIds =
      documentId === session.documentId
        ? []
        : blocks.flatMap(block => block.content.attachmentId ?? []);
    const copyIds = new Map(
      sourceIds.map(id => [id, this.database.createId()]),
    );
    if (copyIds.size > 0) {
      this.copyAttachments(copyIds, session.documentId).catch(() =>
        session.raiseNotice('attachmentCopyFailed'),
      );
    }
    return blocks.map(({type, content}) => ({
      type,
      content: mergeContent(content, {
        conflictOf: null,
        attachmentId: copyIds.get(content.attachmentId) ?? content.attachmentId,
      }),
    }));
  }

  async copyAttachments(copyIds, documentId) {
    const {files} = this.services;
    const sources = await this.database.read(reader =>
      getRecords(reader, 'attachment', [...copyIds.keys()]),
    );
    for (const source of sources) {
      const id = copyIds.get(source.id);
      const copy = {
        ...source,
        id,
        documentId,
        localPath: getAttachmentLocalPath(id, source.localPath),
      };
      await files.copyFile(
        getAttachmentPath(files, source),
        getAttachmentPath(files, copy),
      );
      await this.database.write(transaction =>
        createAttachment(transaction, copy),
      );
    }
    if (sources.length < copyIds.size) {
      throw new Error(
        `Found ${sources.length} of the ${copyIds.size} attachments in copyIds`,
      );
    }
  }
}
