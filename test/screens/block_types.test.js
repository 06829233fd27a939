import {fireEvent, screen} from '@testing-library/react-native';
import {
  addBlock,
  DOCUMENT_ID,
  dragFinger,
  editEmbed,
  getStoredBlocks,
  layOutCanvas,
  mockPngExport,
  openNotes,
  saveDrawing,
  submitSheet,
} from '../support/block_app';
import {
  advanceTime,
  navigateTo,
  pressButton,
  typeText,
} from '../support/render_app';

const SHEET_URL = 'https://docs.google.com/spreadsheets/d/abc123';
const OTHER_DOCUMENTS = [
  {id: 'ferns', title: 'Ferns'},
  {id: 'moss', title: 'Moss'},
];

async function typeInLastBlock(text) {
  fireEvent.changeText(screen.getAllByLabelText('Text').at(-1), text);
  await advanceTime();
}

const describeTextType = (type, name) => ({
  type,
  async insertBlock() {
    await addBlock(name);
    await typeInLastBlock('Oat');
  },
  editBlock: () => typeInLastBlock('Oat milk'),
  expectedContent: {text: 'Oat milk'},
  findBlock: () => screen.findByText('Oat milk'),
});

async function drawStroke(...points) {
  await layOutCanvas();
  await dragFinger(...points);
  await saveDrawing();
}

const BLOCK_TYPES = [
  describeTextType('heading', 'Heading'),
  describeTextType('paragraph', 'Text'),
  describeTextType('checklist', 'Checklist'),
  describeTextType('bullet', 'Bullet list'),
  describeTextType('dash', 'Dash list'),
  describeTextType('numbered', 'Numbered list'),
  describeTextType('task', 'Task'),
  describeTextType('quote', 'Quote'),
  describeTextType('code', 'Code'),
  {
    type: 'image',
    async insertBlock({pickers}) {
      pickers.queueImage({width: 800, height: 600});
      await addBlock('Image');
    },
    async editBlock() {
      await editEmbed(screen.getByHintText('Opens it full screen'));
      await typeText('Caption', 'A fern');
      await submitSheet('Save');
    },
    expectedContent: {text: 'A fern', width: 800, height: 600},
    findBlock: () => screen.findByHintText('Opens it full screen'),
  },
  {
    type: 'drawing',
    async insertBlock() {
      mockPngExport();
      await addBlock('Drawing');
      await drawStroke([10, 10], [90, 40]);
    },
    async editBlock() {
      await pressButton('Drawing');
      await drawStroke([50, 50], [60, 90]);
    },
    expectedContent: {strokes: [{width: 3}, {width: 3}]},
    findBlock: () => screen.findByRole('button', {name: 'Drawing'}),
  },
  {
    type: 'formula',
    async insertBlock() {
      await addBlock('Formula');
      await typeText('LaTeX', 'a^2');
      await pressButton('Done');
    },
    async editBlock() {
      await pressButton('Formula: a^2');
      await typeText('LaTeX', 'a^2+9');
      await pressButton('Done');
    },
    expectedContent: {text: 'a^2+9'},
    findBlock: () => screen.findByText('a^2+9'),
  },
  {
    type: 'file',
    async insertBlock({pickers}) {
      pickers.queueFiles([{fileName: 'scan.pdf', content: 'pass'}]);
      await addBlock('File');
    },
    async editBlock() {
      await editEmbed(screen.getByRole('button', {name: 'scan.pdf'}));
      await typeText('Name', 'Boarding pass.pdf');
      await submitSheet('Save');
    },
    expectedContent: {text: 'Boarding pass.pdf'},
    findBlock: () => screen.findByRole('button', {name: 'PDF · 4 B'}),
  },
  {
    type: 'docLink',
    async insertBlock() {
      await addBlock('Document link');
      await submitSheet('Ferns');
    },
    async editBlock() {
      await editEmbed(screen.getByRole('link', {name: 'Ferns'}));
      await submitSheet('Moss');
    },
    expectedContent: {targetId: 'moss', text: 'Moss'},
    findBlock: () => screen.findByRole('link', {name: 'Moss'}),
  },
  {
    type: 'webCard',
    async insertBlock() {
      await addBlock('Web card');
      await typeText('URL', SHEET_URL);
      await submitSheet('Add');
    },
    async editBlock() {
      await editEmbed(screen.getByRole('link', {name: 'Google Sheets'}));
      await typeText('Label (optional)', 'Trip budget');
      await submitSheet('Save');
    },
    expectedContent: {url: SHEET_URL, kind: 'sheet', text: 'Trip budget'},
    findBlock: () => screen.findByRole('link', {name: 'Trip budget'}),
  },
];

test.each(BLOCK_TYPES)(
  'a block of type $type is inserted, edited, reopened, read and presented',
  async ({type, insertBlock, editBlock, expectedContent, findBlock}) => {
    const app = await openNotes('Editor', {}, OTHER_DOCUMENTS);
    await insertBlock(app.services);
    await editBlock();

    const relaunchedApp = await app.relaunch();
    expect(await getStoredBlocks(relaunchedApp)).toMatchObject([
      {type, content: expectedContent},
    ]);
    await navigateTo('Editor', {documentId: DOCUMENT_ID});
    expect(await findBlock()).toBeOnTheScreen();

    await pressButton('Read');
    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
    expect(await findBlock()).toBeOnTheScreen();

    await pressButton('Present');
    if (type === 'heading') {
      await pressButton('Next slide');
    }
    expect(
      screen.getByRole('button', {name: 'Exit presentation'}),
    ).toBeOnTheScreen();
    expect(await findBlock()).toBeOnTheScreen();
  },
);
