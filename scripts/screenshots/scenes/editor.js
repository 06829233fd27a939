const TITLE = 'Lisbon weekend';

const createBlock = (type, text, fields) => ({
  type,
  content: {text, ...fields},
});

const TEXT_BLOCKS = [
  createBlock('heading', 'Standing waves', {level: 1}),
  createBlock('paragraph', 'Both **bold** and *italic*, ~~struck~~ or `code`.'),
  createBlock('heading', 'In the lab', {level: 2}),
  createBlock('bullet', 'A string, fixed at both ends'),
  createBlock('dash', 'Nodes stay still', {indent: 1}),
  createBlock('numbered', 'Measure the length'),
  createBlock('quote', 'Energy is carried, not matter.'),
  createBlock('code', 'speed = frequency * wavelength'),
  createBlock('task', 'Hand in the report', {dueDay: '2027-05-14'}),
  createBlock('formula', '\\frac{1}{'),
];

async function focusEmptyDocument({createDocuments, navigate, page}) {
  const [{id}] = await createDocuments([
    {title: 'Notes', blocks: [createBlock('paragraph', '')]},
  ]);
  await navigate('Editor', {documentId: id});
  await page.getByRole('textbox').nth(1).click();
}

const createMenuScene = key => async driver => {
  await driver.openSample('Editor', 'Groceries');
  await driver.pressString('common.more');
  await driver.selectMenuItem(key);
};

const scenes = {
  editor: ({openSample}) => openSample('Editor', TITLE),
  async editor_typing({openSample, page}) {
    await openSample('Editor', 'Groceries');
    await page.getByRole('textbox').nth(4).click();
  },
  async editor_text_blocks({createDocuments, navigate}) {
    const [{id}] = await createDocuments([
      {title: 'Waves', blocks: TEXT_BLOCKS},
    ]);
    await navigate('Editor', {documentId: id});
  },
  async editor_menu({openSample, pressString}) {
    await openSample('Editor', TITLE);
    await pressString('common.more');
  },
  editor_selection: createMenuScene('editor.menu.selectBlocks'),
  async slash_chooser(driver) {
    await focusEmptyDocument(driver);
    await driver.page.keyboard.type('/');
  },
  block_chooser: ({showSheet}) => showSheet('blockChooser'),
  async completed_items(driver) {
    await createMenuScene('editor.menu.clearCompleted')(driver);
    await driver.pressString('common.more');
    await driver.selectMenuItem('editor.menu.completedItems');
  },
  inline_link: ({showSheet}) => showSheet('inlineLink', {label: '', url: ''}),
  web_card: ({showSheet}) => showSheet('webCard', {}),
  block_label: ({showSheet}) =>
    showSheet('blockLabel', {
      title: 'Edit caption',
      label: 'Caption',
      text: '',
    }),
  document_picker: ({showSheet}) => showSheet('documentPicker', {}),
  drawing: ({navigate, getSampleId}) =>
    navigate('Drawing', {documentId: getSampleId(TITLE), strokes: []}),
  formula: ({navigate}) =>
    navigate('FormulaEditor', {latex: 'v = \\sqrt{\\frac{T}{\\mu}}'}),
  reader: ({openSample}) => openSample('Reader', TITLE),
  async image_viewer({openSample, pressString}) {
    await openSample('Reader', TITLE);
    await pressString('blocks.image.label');
  },
  presenter: ({openSample}) => openSample('Presenter', TITLE),
  export: ({showSheet, getSampleId}) =>
    showSheet('export', {documentId: getSampleId(TITLE)}),
  async export_ready(driver) {
    await scenes.export(driver);
    await driver.pressString('exporter.zip.title');
    await driver.findButton('Save to Files').waitFor();
  },
  async editor_conflict({openSample, pressPanelButton, findButton}) {
    await pressPanelButton('Signed in');
    await openSample('Editor', 'Kitchen ideas');
    await pressPanelButton('Make a conflict');
    await findButton('Keep this').waitFor();
  },
};

module.exports = [{install: {hasSamples: true, isSubscribed: true}, scenes}];
