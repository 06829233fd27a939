import {act, fireEvent, screen} from '@testing-library/react-native';
import {openNotes} from '../support/block_app';
import {advanceTime, pressButton, setWindowWidth} from '../support/render_app';

const createHeading = text => ({type: 'heading', content: {text, level: 1}});
const BLOCKS = [
  'Intro',
  createHeading('To pack'),
  'Passport',
  createHeading('Saturday'),
];

async function presentNotes(blocks = BLOCKS) {
  const {services} = await openNotes('Reader', {blocks});
  await pressButton('Present');
  return async function pressKey(name) {
    act(() => services.keyCommands.pressKey(name));
    await advanceTime();
  };
}

test('the first slide holds the title and what precedes the first heading', async () => {
  await presentNotes();
  expect(screen.getByRole('heading', {name: 'Notes'})).toBeOnTheScreen();
  expect(screen.getByText('Intro')).toBeOnTheScreen();
  expect(screen.queryByText('Passport')).toBeNull();
  expect(
    screen.getByRole('progressbar', {name: 'Slide 1 of 3'}),
  ).toBeOnTheScreen();
});

test('a swipe shows the next slide', async () => {
  await presentNotes();
  fireEvent.scroll(screen.getByTestId('slide-deck'), {
    nativeEvent: {
      contentOffset: {x: 390, y: 0},
      layoutMeasurement: {width: 390, height: 700},
      contentSize: {width: 1170, height: 700},
    },
  });
  await advanceTime();
  expect(screen.getByText('Passport')).toBeOnTheScreen();
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('arrow keys move between slides and stop at both ends', async () => {
  const pressKey = await presentNotes();
  await pressKey('arrowLeft');
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  await pressKey('arrowRight');
  await pressKey('arrowDown');
  await pressKey('arrowRight');
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  await pressKey('arrowUp');
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('rotating keeps the slide', async () => {
  await presentNotes();
  await pressButton('Next slide');
  setWindowWidth(1180);
  await advanceTime();
  expect(screen.getByRole('heading', {name: 'To pack'})).toBeOnTheScreen();
});

test('Escape exits', async () => {
  const pressKey = await presentNotes();
  await pressKey('escape');
  expect(screen.getByRole('button', {name: 'Present'})).toBeOnTheScreen();
});

test('only empty blocks give "Nothing to present"', async () => {
  await presentNotes(['', ' ']);
  expect(screen.getByText('Nothing to present')).toBeOnTheScreen();
  await pressButton('Exit presentation');
  expect(screen.queryByText('Nothing to present')).toBeNull();
});

test('the screen stays awake only while presenting', async () => {
  const {services} = await openNotes('Reader', {blocks: BLOCKS});
  await pressButton('Present');
  expect(services.system.isKeptAwake).toBe(true);
  act(() => services.keyCommands.pressKey('escape'));
  await advanceTime();
  expect(services.system.isKeptAwake).toBe(false);
});
