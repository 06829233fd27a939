import {splitIntoSlides} from '../../src/utils/slides';

const createParagraph = text => ({
  id: text,
  type: 'paragraph',
  content: {text},
});
const createHeading = (text, level) => ({
  id: text,
  type: 'heading',
  content: {text, level},
});
const getOutline = (title, blocks) =>
  splitIntoSlides(title, blocks).map(slide => [
    slide.id,
    ...slide.blocks.map(block => block.id),
  ]);

test('only a level-1 heading starts a slide', () => {
  const blocks = [
    createParagraph('intro'),
    createHeading('One', 1),
    createHeading('Sub', 2),
    createHeading('Two', 1),
  ];
  expect(getOutline('Talk', blocks)).toEqual([
    ['title', 'intro'],
    ['One', 'Sub'],
    ['Two'],
  ]);
});

test('an untitled document that starts with a heading has no blank first slide', () => {
  expect(
    getOutline('', [createParagraph(''), createHeading('One', 1)]),
  ).toEqual([['One']]);
});

test('a title with only empty blocks has no slides', () => {
  expect(
    getOutline('Talk', [createParagraph(' \n'), createHeading('', 1)]),
  ).toEqual([]);
});

test('an image without a caption is content', () => {
  expect(
    getOutline('', [
      {id: 'image', type: 'image', content: {attachmentId: 'a', text: ''}},
    ]),
  ).toEqual([['title', 'image']]);
});
