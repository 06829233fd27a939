import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getDocument} from '../../src/database/documents';
import {createFakeLocale} from '../fakes/device';
import {createTodayEvent, renderCalendar, TODAY} from '../support/calendar_app';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
} from '../support/render_app';
import {getBlocks} from '../support/stored_blocks';

const LISBON = {title: 'Lisbon', dayDate: TODAY};
const TRAINS = {
  title: 'Trains',
  blocks: [{type: 'task', content: {text: 'Book **seats**', dueDay: TODAY}}],
};

const getStoredDay = async app =>
  (await app.database.read(reader => getDocument(reader, app.documents[0].id)))
    .dayDate;
const getStoredTask = async app =>
  (await app.database.read(reader => getBlocks(reader, app.documents[0].id)))[0]
    .content;

async function swipeBy(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('periodPager'), [
      {translationX: 0},
      {translationX, velocityX: 0},
    ]),
  );
  await advanceTime();
}

describe('paging', () => {
  test('a swipe shows the next month, and Today returns', async () => {
    await renderCalendar();
    await swipeBy(-120);
    expect(screen.getByRole('heading', {name: 'June 2027'})).toBeOnTheScreen();
    await pressButton('Today');
    expect(
      screen.getByRole('heading', {name: 'Monday, May 10'}),
    ).toBeOnTheScreen();
  });

  test('a short swipe stays in the month', async () => {
    await renderCalendar();
    await swipeBy(-30);
    expect(screen.getByRole('heading', {name: 'May 2027'})).toBeOnTheScreen();
  });

  test('a month of the year view opens that month', async () => {
    await renderCalendar({
      documents: [{title: 'Plans', dayDate: '2028-02-29'}],
    });
    await pressControl('tab', 'Year');
    await pressButton('Next year');
    await pressButton('February 2028, 1 day with plans');
    expect(
      screen.getByRole('button', {name: 'Tuesday, February 29, 2028, 1 item'}),
    ).toBeOnTheScreen();
  });
});

test('the week and times follow the device preferences', async () => {
  await renderCalendar({
    services: {
      locale: createFakeLocale({firstWeekday: 1, uses24HourClock: true}),
    },
    accounts: {device: {events: [createTodayEvent()]}},
  });
  await pressControl('tab', 'Day');
  expect(
    screen.getAllByRole('button', {name: /, 2027/})[0],
  ).toHaveAccessibleName(/^Monday, May 10/);
  expect(screen.getByText('14:30 – 15:15 · Personal')).toBeOnTheScreen();
});

test('month cells show titles on a tablet', async () => {
  await renderCalendar({
    width: 1180,
    documents: [{title: 'Lisbon', dayDate: '2027-05-20'}],
  });
  expect(screen.getByRole('button', {name: /May 20, 2027/})).toHaveTextContent(
    /Lisbon/,
  );
});

describe('documents', () => {
  test('New document on an empty day creates it on that day', async () => {
    const app = await renderCalendar();
    await pressButton('Friday, May 14, 2027');
    await pressButton('New document');
    expect(await app.store.documents.listRecent()).toMatchObject([
      {dayDate: '2027-05-14'},
    ]);
  });

  test('the picker moves a document to a day of another month', async () => {
    const app = await renderCalendar({documents: [LISBON]});
    await pressButton('Actions for Lisbon');
    await pressControl('menuitem', 'Move to another day');
    await pressButton('May 2027');
    await pressControl('radio', 'September');
    await pressButton('Friday, September 3, 2027');
    expect(await getStoredDay(app)).toBe('2027-09-03');
  });

  test('the editor places its document on a day', async () => {
    const app = await renderCalendar({documents: [{title: 'Lisbon'}]});
    await navigateTo('Editor', {documentId: app.documents[0].id});
    await pressButton('More');
    await pressControl('menuitem', 'Place on a day');
    await pressButton('Tomorrow');
    expect(await getStoredDay(app)).toBe('2027-05-11');
  });

  test('Undo returns a removed document to its day', async () => {
    const app = await renderCalendar({documents: [LISBON]});
    await pressButton('Actions for Lisbon');
    await pressControl('menuitem', 'Remove from this day');
    expect(await getStoredDay(app)).toBeNull();
    await pressButton('Undo');
    expect(await getStoredDay(app)).toBe(TODAY);
  });
});

describe('tasks', () => {
  test('checking a task stores it in its document', async () => {
    const app = await renderCalendar({documents: [TRAINS]});
    await pressControl('checkbox', 'Book seats');
    expect(screen.getByRole('checkbox', {name: 'Book seats'})).toBeChecked();
    expect(await getStoredTask(app)).toMatchObject({
      text: 'Book **seats**',
      checked: true,
      completedAt: expect.any(Number),
    });
  });

  test('removing a task from its day keeps the task', async () => {
    const app = await renderCalendar({documents: [TRAINS]});
    await pressButton('Actions for Book seats');
    await pressControl('menuitem', 'Remove from this day');
    expect(await getStoredTask(app)).toEqual({text: 'Book **seats**'});
  });
});

test('an overdue link shows under today until it is seen', async () => {
  const {store} = await renderCalendar();
  await act(async () => {
    const {link} = await store.links.addLink({
      url: 'https://example.org',
      title: 'Tram map',
    });
    await store.links.setDay(link, '2027-05-03');
  });
  expect(await screen.findByText('Tram map')).toBeOnTheScreen();
  await pressButton('To See');
  expect(screen.queryByText('Tram map')).not.toBeOnTheScreen();
});

test('the Today section of Home leads to the full day', async () => {
  const events = ['A', 'B', 'C', 'D'].map(title => createTodayEvent({title}));
  await renderCalendar({documents: [TRAINS], accounts: {device: {events}}});
  await openTab('Home');
  await pressButton('2 more');
  expect(screen.getByRole('tab', {name: 'Day'})).toBeSelected();
  expect(screen.getByRole('checkbox', {name: 'Book seats'})).toBeOnTheScreen();
});
