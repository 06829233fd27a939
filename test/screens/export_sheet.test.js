import fs from 'node:fs';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {showSheet} from '../../src/components/sheets/show_sheet';
import {
  advanceTime,
  navigateTo,
  pressButton,
  renderApp,
} from '../support/render_app';

async function openExportSheet({blocks = ['Fronds unroll.'], prepare} = {}) {
  const app = await renderApp({documents: [{title: 'Ferns', blocks}]});
  const documentId = app.documents[0].id;
  await prepare?.(app, documentId);
  act(() => {
    showSheet('export', {documentId});
  });
  await advanceTime();
  return app;
}

/** Makes the printer wait, and returns the function that lets it finish. */
function suspendPrinter({pdf}) {
  const {createPdf} = pdf;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  jest
    .spyOn(pdf, 'createPdf')
    .mockImplementation(options => resumed.then(() => createPdf(options)));
  return () => {
    resume();
    return advanceTime();
  };
}

test('a PDF goes to the share sheet under the title', async () => {
  const {services} = await openExportSheet();
  await pressButton('PDF');
  expect(services.share.sharedFiles).toMatchObject([
    {path: expect.stringMatching(/\/Ferns\.pdf$/), mime: 'application/pdf'},
  ]);
});

test('after a dismissed share sheet, the file can be shared again', async () => {
  const {services} = await openExportSheet();
  services.share.queueCancel();
  await pressButton('PDF');
  await pressButton('Share or print');
  expect(services.share.sharedFiles).toHaveLength(1);
});

test('the file can be saved instead', async () => {
  const {services} = await openExportSheet();
  await pressButton('ZIP');
  await pressButton('Save to Files');
  expect(services.pickers.savedFiles).toMatchObject([{fileName: 'Ferns.zip'}]);
  expect(screen.getAllByText('Export saved')).not.toHaveLength(0);
});

test('progress shows while the PDF is printed', async () => {
  const {services} = await openExportSheet();
  suspendPrinter(services);
  await pressButton('PDF');
  expect(
    screen.getByRole('progressbar', {name: 'Preparing the PDF…'}),
  ).toBeTruthy();
});

test.each(['Cancel', 'Close'])(
  '%s during an export shares nothing and leaves no file',
  async label => {
    const {services} = await openExportSheet();
    const resumePrinter = suspendPrinter(services);
    await pressButton('PDF');
    await pressButton(label);
    await advanceTime(2000);
    await resumePrinter();
    expect(services.share.sharedFiles).toEqual([]);
    expect(fs.readdirSync(`${services.files.cacheDirectory}/exports`)).toEqual(
      [],
    );
  },
);

test.each([
  ['WebView error', /The PDF couldn’t be created/],
  ['ENOSPC: no space left on device', /out of storage/],
])(
  'the failure "%s" is explained, and the export can be retried',
  async (errorMessage, expectedText) => {
    const {services} = await openExportSheet();
    jest
      .spyOn(services.pdf, 'createPdf')
      .mockRejectedValueOnce(new Error(errorMessage));
    await pressButton('PDF');
    expect(screen.getByText(expectedText)).toBeTruthy();
    await pressButton('PDF');
    expect(services.share.sharedFiles).toHaveLength(1);
  },
);

test('a failed share keeps the file ready', async () => {
  const {services} = await openExportSheet();
  jest
    .spyOn(services.share, 'shareFile')
    .mockRejectedValue(new Error('No activity'));
  await pressButton('ZIP');
  expect(screen.getByText(/couldn’t be shared/)).toBeTruthy();
  expect(screen.getByRole('button', {name: 'Save to Files'})).toBeTruthy();
});

test('an attachment that is not on the device is reported', async () => {
  await openExportSheet({
    blocks: [
      {type: 'file', content: {attachmentId: 'absent', text: 'plan.pdf'}},
    ],
  });
  await pressButton('ZIP');
  expect(screen.getByText(/1 attachment isn’t on this device/)).toBeTruthy();
});

test('text typed just before the export is in it', async () => {
  const {store, services, documents} = await renderApp({
    documents: [{blocks: ['Fronds']}],
  });
  const documentId = documents[0].id;
  await navigateTo('Editor', {documentId});
  fireEvent.changeText(screen.getByLabelText('Text'), 'Fronds unroll');
  await act(() => store.exporter.exportDocument({documentId, format: 'pdf'}));
  expect(services.pdf.printJobs[0].html).toContain('Fronds unroll');
});

test('changes that could not be saved are reported as missing from the file', async () => {
  await openExportSheet({
    async prepare({database}, documentId) {
      await navigateTo('Editor', {documentId});
      jest
        .spyOn(database, 'write')
        .mockRejectedValue(new Error('database or disk is full'));
      fireEvent.changeText(screen.getByLabelText('Text'), 'Unsaved');
    },
  });
  await pressButton('PDF');
  expect(screen.getByText(/so they aren’t in this file/)).toBeTruthy();
});

test('exported files are removed at the next launch', async () => {
  const app = await openExportSheet();
  await pressButton('ZIP');
  await pressButton('Close');
  await app.relaunch();
  expect(fs.existsSync(app.services.share.sharedFiles[0].path)).toBe(false);
});
