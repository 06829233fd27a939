import {
  deleteImportFolders,
  hasUnfinishedImport,
  purgeImportBatch,
} from '../../database/imports';
import {getAttachmentPath} from '../../utils/attachment_paths';
import {yieldToScreen} from '../../utils/scheduling';

/** Deletes the rows and files of the import `importId`, or of every unfinished one. */
export async function discardImports({database, files}, importId = null) {
  if (!(await database.read(hasUnfinishedImport))) {
    return;
  }
  let attachments;
  while (
    (attachments = await database.write(transaction =>
      purgeImportBatch(transaction, importId),
    ))
  ) {
    await Promise.all(
      attachments.map(attachment =>
        files.remove(getAttachmentPath(files, attachment)),
      ),
    );
    await yieldToScreen();
  }
  await database.write(transaction =>
    deleteImportFolders(transaction, importId),
  );
}
