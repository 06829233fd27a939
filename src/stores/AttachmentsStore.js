import {getEnv, types} from 'mobx-state-tree';
import {
  createAttachment,
  deleteExpiredOrphans,
  getAttachment,
  ORPHAN_GRACE_PERIOD_MS,
} from '../database/attachments';
import {
  ATTACHMENT_DIRECTORY,
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../utils/attachment_paths';
import {assertFileSizes} from '../utils/file_size_limit';
import {MAX_ATTACHMENT_BYTES, MAX_IMAGE_DIMENSION} from '../utils/limits';

const SCAN_TIME_KEY = 'attachmentScanTime';

/**
 * Attachments are immutable. A file is written before its row and deleted after
 * the commit that deletes its row, so no row ever lacks its file.
 */
export const AttachmentsStore = types
  .model('AttachmentsStore', {})
  .actions(self => {
    const {services, database} = getEnv(self);
    const {files, pickers, settingsStorage} = services;

    /** Calls `writeFile(path)` and returns the attachment's fields, without storing its row. */
    async function writeAttachmentFile(
      {documentId, kind, fileName, mime},
      writeFile,
    ) {
      const id = database.createId();
      const localPath = getAttachmentLocalPath(id, fileName);
      const path = getAttachmentPath(files, {localPath});
      await files.makeDirectory(getAttachmentDirectory(files));
      try {
        await writeFile(path);
        return {
          id,
          documentId,
          kind,
          fileName,
          mime,
          localPath,
          sizeBytes: await files.getSize(path),
        };
      } catch (error) {
        await removeFiles([{localPath}]);
        throw error;
      }
    }

    async function addAttachment(fields, writeFile) {
      const attachment = await writeAttachmentFile(fields, writeFile);
      try {
        return await database.write(transaction =>
          createAttachment(transaction, attachment),
        );
      } catch (error) {
        await removeFiles([attachment]);
        throw error;
      }
    }

    async function addPickedFile(pickedFile, fields) {
      try {
        assertFileSizes([pickedFile], MAX_ATTACHMENT_BYTES);
        return await addAttachment({...pickedFile, ...fields}, path =>
          files.moveFile(pickedFile.path, path),
        );
      } catch (error) {
        await files.remove(pickedFile.path);
        throw error;
      }
    }

    /** Never rejects: a file that cannot be deleted now expires as an orphan later. */
    async function removeFiles(attachments) {
      await Promise.allSettled(
        attachments.map(attachment =>
          files.remove(getAttachmentPath(files, attachment)),
        ),
      );
    }

    async function listFilePaths() {
      const directory = getAttachmentDirectory(files);
      await files.makeDirectory(directory);
      return (await files.readDirectory(directory))
        .filter(entry => !entry.isDirectory)
        .map(entry => `${ATTACHMENT_DIRECTORY}/${entry.name}`);
    }

    return {
      writeAttachmentFile,
      removeFiles,

      /** Deletes what has been an orphan for the grace period, and once per period looks for files without a row. */
      async start() {
        const now = database.getTime();
        const scannedAt = Number(await settingsStorage.getItem(SCAN_TIME_KEY));
        const isScanDue = Math.abs(now - scannedAt) >= ORPHAN_GRACE_PERIOD_MS;
        const filePaths = isScanDue ? await listFilePaths() : [];
        await removeFiles(
          await database.write(transaction =>
            deleteExpiredOrphans(transaction, filePaths),
          ),
        );
        if (isScanDue) {
          await settingsStorage.setItem(SCAN_TIME_KEY, String(now));
        }
      },

      /** Resolves with the attachment and its `path` and `uri`, or null when its row or file is missing. */
      async loadAttachment(id) {
        const attachment = await database.read(reader =>
          getAttachment(reader, id),
        );
        const path = attachment && getAttachmentPath(files, attachment);
        return path && (await files.exists(path))
          ? {...attachment, path, uri: files.getUri(path)}
          : null;
      },

      /** Picks and stores an image. Resolves with its block content, or null on cancel. */
      async attachImage(documentId) {
        const image = await pickers.pickImage({
          maxDimension: MAX_IMAGE_DIMENSION,
        });
        if (!image) {
          return null;
        }
        const {id} = await addPickedFile(image, {documentId, kind: 'image'});
        return {
          attachmentId: id,
          text: '',
          width: image.width,
          height: image.height,
        };
      },

      /** Picks and stores a file. Resolves with its block content, or null on cancel. */
      async attachFile(documentId) {
        const [file] = await pickers.pickFiles({
          maxBytes: MAX_ATTACHMENT_BYTES,
        });
        if (!file) {
          return null;
        }
        const {id, fileName} = await addPickedFile(file, {
          documentId,
          kind: 'file',
        });
        return {attachmentId: id, text: fileName};
      },

      /** Stores the PNG of `drawing` ({strokes, width, height}). Resolves with its block content. */
      async attachDrawing(documentId, drawing, pngBase64) {
        const {id} = await addAttachment(
          {
            documentId,
            kind: 'drawing',
            fileName: 'drawing.png',
            mime: 'image/png',
          },
          path => files.writeBase64(path, pngBase64),
        );
        return {attachmentId: id, ...drawing};
      },
    };
  });
