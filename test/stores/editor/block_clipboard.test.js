import {when} from 'mobx';
import {BlockClipboard} from '../../../src/stores/editor/block_clipboard';
import {openTestDatabase} from '../../support/database';
import {insertText, openSession} from '../../support/editor_session';

test('pasting an image whose attachment was purged raises a notice', async () => {
  const database = await openTestDatabase();
  const services = {clipboard: {setText: jest.fn()}};
  const clipboard = new BlockClipboard({database, services});
  await clipboard.copyBlocks({
    documentId: 'purged',
    blocks: [{type: 'image', content: {attachmentId: 'photo', text: ''}}],
    fallbackText: 'Image',
  });
  const session = await openSession(database, ['|'], clipboard);

  insertText(session, services.clipboard.setText.mock.lastCall[0]);
  await when(() => session.notice !== null);

  expect(session.notice).toEqual({name: 'attachmentCopyFailed'});
});
