import {act, fireEvent, screen} from '@testing-library/react-native';
import {getImportDirectory} from '../../src/formats/import/paths';
import {
  createNotesZip,
  createZipFile,
  readLibrary,
} from '../support/import_files';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render_app';

const ILLUSTRATED_ZIP = createZipFile('a.zip', {
  'A.md': '![](b.png)',
  'b.png': 'x',
});

async function chooseFiles(pickedFiles, options) {
  const app = await renderApp(options);
  await navigateTo('Import');
  app.services.pickers.queueFiles(pickedFiles);
  await pressButton('Choose files');
  return app;
}

const readTitles = async ({database}) =>
  Object.keys(await readLibrary(database));

/** Holds the import at its first attachment. Returns the function that lets it continue. */
function pauseCopying({services}) {
  let resumeCopying;
  jest
    .spyOn(services.files, 'copyFile')
    .mockReturnValue(new Promise(resolve => (resumeCopying = resolve)));
  return async () => {
    resumeCopying();
    await advanceTime();
  };
}

test('the count shows before anything is written', async () => {
  const app = await chooseFiles([createNotesZip(3)]);
  expect(
    screen.getByRole('heading', {name: '3 documents found'}),
  ).toBeOnTheScreen();
  expect(await readTitles(app)).toEqual([]);
});

test('imported documents show in the Library, and the unpacked files are removed', async () => {
  const {services} = await chooseFiles([createNotesZip(2)]);
  await pressButton('Import 2 documents');
  await pressButton('Open Library');
  expect(await screen.findByRole('button', {name: /Trips/})).toBeOnTheScreen();
  expect(await services.files.exists(getImportDirectory(services.files))).toBe(
    false,
  );
});

test('a double tap imports once', async () => {
  const {database} = await chooseFiles([createNotesZip(2)]);
  const button = screen.getByRole('button', {name: 'Import 2 documents'});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(
    await database.read(reader => reader.getAll('SELECT id FROM documents')),
  ).toHaveLength(2);
});

test('the result lists what was skipped and why', async () => {
  await chooseFiles([createZipFile('a.zip', {'A.md': '![](gone.png)'})]);
  await pressButton('Import 1 document');
  expect(screen.getByText('gone.png')).toBeOnTheScreen();
  expect(
    screen.getByText(/In “A”\s+Linked to, but not part of this import/),
  ).toBeOnTheScreen();
});

test('a file over the size limit gets a message that names the limit', async () => {
  await chooseFiles([{fileName: 'Big.md', content: 'x', sizeBytes: 6e6}]);
  expect(
    screen.getByRole('heading', {name: 'No documents found'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(/5 MB limit/)).toBeOnTheScreen();
});

test('a corrupt archive is named', async () => {
  await chooseFiles([{fileName: 'broken.zip', content: 'x'}]);
  expect(screen.getByText(/“broken.zip” is damaged/)).toBeOnTheScreen();
});

test('closing the picker keeps the files that were chosen before', async () => {
  await chooseFiles([createNotesZip(2)]);
  await pressButton('Choose other files');
  expect(
    screen.getByRole('button', {name: 'Import 2 documents'}),
  ).toBeOnTheScreen();
});

test('cancelling returns to the count and adds nothing', async () => {
  const app = await chooseFiles([ILLUSTRATED_ZIP]);
  const resumeCopying = pauseCopying(app);
  await pressButton('Import 1 document');
  expect(
    screen.getByRole('progressbar', {name: 'Importing'}),
  ).toBeOnTheScreen();
  await pressButton('Cancel');
  await resumeCopying();
  expect(
    screen.getByRole('heading', {name: '1 document found'}),
  ).toBeOnTheScreen();
  expect(await readTitles(app)).toEqual([]);
});

test('a full disk is shown, and the import can be tried again', async () => {
  const app = await chooseFiles([ILLUSTRATED_ZIP]);
  jest
    .spyOn(app.services.files, 'copyFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Import 1 document');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  await pressButton('Import 1 document');
  expect(await readTitles(app)).toEqual(['A']);
});

test('an import continues after Back and reports in a toast', async () => {
  const app = await chooseFiles([ILLUSTRATED_ZIP]);
  const resumeCopying = pauseCopying(app);
  await pressButton('Import 1 document');
  await pressButton('Back');
  await resumeCopying();
  await pressButton('Details');
  expect(
    screen.getByRole('heading', {name: '1 document imported'}),
  ).toBeOnTheScreen();
});

test('an import that was interrupted is deleted at launch', async () => {
  const app = await renderApp({
    documents: [{title: 'Kept'}, {title: 'Half', importId: 'interrupted'}],
  });
  expect(await readTitles(await app.relaunch())).toEqual(['Kept']);
});

describe('over the free limit', () => {
  const documents = ['a', 'b', 'c'].map(title => ({title}));

  test('subscribing continues the whole import', async () => {
    const app = await chooseFiles([createNotesZip(4)], {documents});
    expect(
      screen.getByText('Room for 2 more free documents'),
    ).toBeOnTheScreen();
    await pressButton('Subscribe and import all');
    await pressButton('Subscribe');
    await advanceTime(3000);
    expect(await readTitles(app)).toHaveLength(7);
  });

  test('closing the Paywall imports nothing', async () => {
    const app = await chooseFiles([createNotesZip(4)], {documents});
    await pressButton('Subscribe and import all');
    await pressButton('Close');
    expect(
      screen.getByRole('heading', {name: '4 documents found'}),
    ).toBeOnTheScreen();
    expect(await readTitles(app)).toHaveLength(3);
  });

  test('only as many documents as fit can be chosen', async () => {
    const app = await chooseFiles([createNotesZip(4)], {documents});
    await pressButton('Choose documents');
    await pressControl('checkbox', /Note 2/);
    await typeText('Filter by name', 'note 4');
    await pressControl('checkbox', /Note 4/);
    await typeText('Filter by name', '');
    expect(screen.getByRole('checkbox', {name: /Note 1/})).toBeDisabled();
    await pressButton('Import 2 documents');
    expect(await readTitles(app)).toEqual(['Note 2', 'Note 4', 'a', 'b', 'c']);
  });
});
