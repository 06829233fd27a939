import {RECORD_TYPES} from '../../src/database/record_types';
import {selectRecords} from '../../src/database/records';
import {getAttachmentPath} from '../../src/utils/attachment_paths';

/** Returns every record by type, and the bytes of each attachment as base64. */
export async function dumpLibrary({database, services: {files}}) {
  const dump = {};
  for (const type of Object.keys(RECORD_TYPES)) {
    dump[type] = await database.read(reader =>
      selectRecords(reader, type, 'ORDER BY id'),
    );
  }
  dump.files = await Promise.all(
    dump.attachment.map(attachment =>
      files.readBase64(getAttachmentPath(files, attachment)),
    ),
  );
  return dump;
}
