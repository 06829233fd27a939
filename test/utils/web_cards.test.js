import {getWebCardKind} from '../../src/utils/web_cards';

test.each([
  ['https://docs.google.com/document/d/1aB/edit', 'doc'],
  ['https://docs.google.com/document/u/1/d/1aB/edit', 'doc'],
  ['docs.google.com/spreadsheets/d/1aB_c-D/edit?gid=0#gid=0', 'sheet'],
  ['https://drive.google.com/drive/u/0/folders/1aB?usp=sharing', 'driveFolder'],
  ['https://www.youtube.com/watch?feature=share&v=a_b', 'video'],
  ['https://m.youtube.com/shorts/a_b', 'video'],
  ['https://youtu.be/a_b', 'video'],
  ['https://vimeo.com/channels/staffpicks/12345', 'video'],
  ['https://www.loom.com/share/0a1b', 'video'],
  ['https://example.org/talk.MP4?t=4', 'video'],
])('%s makes a %s card', (url, expected) => {
  expect(getWebCardKind(url)).toBe(expected);
});

test.each([
  'https://example.org',
  'https://www.youtube.com',
  'https://vimeo.com/pricing',
  'https://docs.google.com/document/',
  'https://docs.google.com.example.org/document/d/1aB',
  'https://docs.google.com@example.org/document/d/1aB',
  'https://example.org/?file=talk.mp4',
  'clip.mov',
  'watch https://youtu.be/a_b',
])('%s makes no card', url => {
  expect(getWebCardKind(url)).toBeNull();
});
