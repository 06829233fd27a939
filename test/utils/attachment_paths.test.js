import {getAttachmentLocalPath} from '../../src/utils/attachment_paths';

test.each([
  ['id-1', 'план.PDF', 'attachments/id-1.pdf'],
  ['id-1', 'Makefile', 'attachments/id-1'],
  ['id-1', 'a.b/../../notes', 'attachments/id-1'],
  ['../../db', 'a.png', 'attachments/______db.png'],
])('id %s with the name %s is stored at %s', (id, fileName, expected) => {
  expect(getAttachmentLocalPath(id, fileName)).toBe(expected);
});
