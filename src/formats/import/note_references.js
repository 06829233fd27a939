import mimeTypes from 'mime/lite';
import {
  getAttachmentLocalPath,
  getFileExtension,
} from '../../utils/attachment_paths';
import {MAX_ATTACHMENT_BYTES} from '../../utils/limits';
import {decodePath, hasScheme} from '../markdown/references';
import {getFileName} from './paths';

// Formats that an image block can show. Any other embed becomes a file block.
const IMAGE_MIME_PATTERN = /^image\/(?:bmp|gif|hei[cf]|jpeg|png|webp)$/;
const DATA_URL_PATTERN =
  /^data:image\/(gif|jpeg|png|webp);base64,(?=[A-Za-z\d+/]+={0,2}$)/;

/** Resolves the references of one note, and records its attachments and problems. */
export class NoteReferences {
  /** Maps an entry to its attachment record. */
  attachments = new Map();
  /** {reason, name} for each reference that stays text. */
  problems = [];

  /** `job` has createId, getDocumentId(note) and the set `accountedEntries`. */
  constructor(job, note) {
    this.job = job;
    this.note = note;
  }

  reportProblem(reason, name) {
    this.problems.push({reason, name});
    return null;
  }

  attachEntry(entry, isEmbed) {
    const fileName = this.note.collection.source.getDisplayName(entry.path);
    this.job.accountedEntries.add(entry);
    if (entry.sizeBytes > MAX_ATTACHMENT_BYTES) {
      return this.reportProblem('attachmentTooLarge', fileName);
    }
    const mime =
      mimeTypes.getType(getFileExtension(fileName)) ??
      'application/octet-stream';
    const kind = isEmbed && IMAGE_MIME_PATTERN.test(mime) ? 'image' : 'file';
    if (!this.attachments.has(entry)) {
      const id = this.job.createId();
      const localPath = getAttachmentLocalPath(id, fileName);
      this.attachments.set(entry, {
        id,
        kind,
        fileName,
        mime,
        sizeBytes: entry.sizeBytes,
        localPath,
      });
    }
    return {
      type: kind,
      content: {attachmentId: this.attachments.get(entry).id},
    };
  }

  attachDataUrl(href) {
    const match = DATA_URL_PATTERN.exec(href);
    if (!match) {
      return null;
    }
    const base64 = href.slice(match[0].length);
    const sizeBytes = Math.floor(
      (base64.replace(/[=]{1,2}$/, '').length * 3) / 4,
    );
    return this.attachEntry(
      {path: `image.${match[1]}`, sizeBytes, base64},
      true,
    );
  }

  /** The `resolveReference` of parseMarkdownDocument. */
  resolve = reference => {
    const {href, isEmbed, isWiki} = reference;
    if (!isWiki && hasScheme(href)) {
      return this.attachDataUrl(href);
    }
    const {collection, entry} = this.note;
    const target = collection.findTarget(reference, entry.path);
    if (target && !target.note) {
      return this.attachEntry(target.entry, isEmbed);
    }
    const targetId = target && this.job.getDocumentId(target.note);
    if (targetId) {
      return {type: 'docLink', content: {targetId, text: target.note.title}};
    }
    const name = collection.source.getDisplayName(
      isWiki ? href : decodePath(href),
    );
    // An anchor, Joplin's [[toc]] and a site path such as /about name no file.
    const namesFile = isWiki
      ? !/^(?:#|toc$)/i.test(href)
      : getFileExtension(name) !== '';
    return namesFile ? this.reportProblem('missingTarget', name) : null;
  };

  /** Returns blocks for the files in the note's bundle that its text does not link. */
  attachUnlinkedAssets() {
    const {collection, assetPrefix} = this.note;
    const assets =
      (assetPrefix && collection.assetsByPrefix.get(assetPrefix)) || [];
    return assets
      .filter(entry => !this.job.accountedEntries.has(entry))
      .flatMap(entry => {
        const block = this.attachEntry(entry, true);
        const text = block?.type === 'file' ? getFileName(entry.path) : '';
        return block
          ? [{type: block.type, content: {...block.content, text}}]
          : [];
      });
  }
}
