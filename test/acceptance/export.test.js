import {act} from '@testing-library/react-native';
import {PNG_BYTES} from '../fakes/pickers';
import {seedDocuments} from '../support/database';
import {
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';
import {readZip} from '../support/zip_reader';

test('acceptance 11: the ZIP of a document with an image holds document.md and the referenced image', async () => {
  const app = await renderApp();
  const id = app.database.createId();
  app.services.pickers.queueImage({fileName: 'leaf cell.png'});
  const content = await app.store.attachments.attachImage(id);
  await act(() =>
    seedDocuments(app.database, [
      {id, title: 'Ferns', blocks: [{type: 'image', content}]},
    ]),
  );
  await navigateTo('Editor', {documentId: id});

  await pressButton('More');
  await pressControl('menuitem', 'Export');
  await pressButton('ZIP');

  const entries = readZip(app.services.share.sharedFiles[0].content);
  const [, imagePath] = /!\[.*\]\((.+)\)/.exec(entries['document.md']);
  expect(Object.keys(entries).sort()).toEqual([
    'attachments/leaf cell.png',
    'document.md',
  ]);
  expect(entries[decodeURIComponent(imagePath)].equals(PNG_BYTES)).toBe(true);
});
