import {act, screen} from '@testing-library/react-native';
import {CalendarError} from '../../src/api/calendar_error';
import {createFakeCalendar} from '../fakes/calendar_source';
import {createTodayEvent, renderCalendar} from '../support/calendar_app';
import {
  advanceTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/render_app';

const renderWithEvent = (fields, source) =>
  renderCalendar({
    accounts: {device: {events: [createTodayEvent(fields)], ...source}},
  });

async function openNewEvent() {
  await pressButton('Add to this day');
  await pressControl('menuitem', 'New event');
}

describe('creating', () => {
  test('saves the form to the chosen calendar and lists the event', async () => {
    const {google} = await renderCalendar({accounts: {device: {}, google: {}}});
    await openNewEvent();
    await typeText('Title', 'Proofreading');
    await pressButton(/^Start time/);
    await pressControl('radio', /^7\sPM/);
    await pressControl('radio', ':05');
    await pressButton(/^Set to/);
    await pressButton('Calendar, Work');
    await pressControl('menuitem', 'Personal');
    await pressButton('Save');
    expect(
      screen.getByText(/^7:05\sPM – 8:05\sPM · Personal$/),
    ).toBeOnTheScreen();
    expect(google.events).toEqual([]);
  });

  test('shows errors beside the invalid fields and saves nothing', async () => {
    const {device} = await renderCalendar({accounts: {device: {}}});
    await openNewEvent();
    await pressButton(/^End day/);
    await pressButton('Sunday, May 9, 2027');
    await pressButton('Save');
    expect(screen.getByText('Give the event a title.')).toBeOnTheScreen();
    expect(
      screen.getByText('The event can’t end before it starts.'),
    ).toBeOnTheScreen();
    expect(device.events).toEqual([]);
  });

  test('a retry after a lost response keeps the content and creates one event', async () => {
    const {google} = await renderCalendar({accounts: {device: {}, google: {}}});
    const {createEvent} = google;
    jest
      .spyOn(google, 'createEvent')
      .mockImplementationOnce(async (...args) => {
        await createEvent(...args);
        throw new CalendarError('timeout', 'The response was lost');
      });
    await openNewEvent();
    await typeText('Title', 'Proofreading');
    await pressButton('Save');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Calendar, Work'}),
    ).not.toBeOnTheScreen();

    await pressButton('Save');
    expect(google.events).toMatchObject([{title: 'Proofreading'}]);
  });

  test('leaving a changed form asks first', async () => {
    const {services} = await renderCalendar({accounts: {device: {}}});
    await openNewEvent();
    await typeText('Notes', 'Chapter 3');
    services.dialogs.queueAnswer(false);
    await pressButton('Back');
    expect(services.dialogs.confirmations).toMatchObject([
      {title: 'Discard what you typed?'},
    ]);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Chapter 3');
  });
});

describe('editing', () => {
  async function saveTitle(title) {
    await pressButton(/^Dentist/);
    await pressButton('Edit event');
    await typeText('Title', title);
    await pressButton('Save');
  }

  test('the day shows the saved title', async () => {
    await renderWithEvent();
    await saveTitle('Checkup');
    expect(screen.getByRole('button', {name: /^Checkup/})).toBeOnTheScreen();
  });

  test('after a conflict, saving again applies the changes to the latest version', async () => {
    const {device} = await renderWithEvent();
    const latestEvent = createTodayEvent({
      location: 'Room 2',
      sourceData: {etag: '"2"'},
    });
    const updateEvent = jest
      .spyOn(device, 'updateEvent')
      .mockRejectedValueOnce(
        new CalendarError('conflict', 'Stale etag', {latestEvent}),
      );
    await saveTitle('Checkup');
    expect(screen.getByText(/changed somewhere else/)).toBeOnTheScreen();
    await pressButton('Save');
    expect(updateEvent).toHaveBeenLastCalledWith(
      expect.objectContaining(latestEvent),
      {title: 'Checkup'},
    );
  });

  test('an occurrence that the device cannot edit says so', async () => {
    await renderWithEvent({isRecurring: true, editRestriction: 'recurring'});
    await pressButton(/^Dentist/);
    expect(screen.getByText(/can’t be edited here/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Edit event'}),
    ).not.toBeOnTheScreen();
  });

  test('an event of a read-only calendar has no actions', async () => {
    await renderWithEvent(
      {},
      {calendars: [createFakeCalendar({isWritable: false})]},
    );
    await pressButton(/^Dentist/);
    expect(screen.getByText('This calendar is read-only.')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /(Edit|Delete) event/}),
    ).not.toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('a recurring event is deleted after a confirmation that names the occurrence', async () => {
    const {services} = await renderWithEvent({
      isRecurring: true,
      editRestriction: 'recurring',
    });
    await pressButton(/^Dentist/);
    await pressButton('Delete event');
    expect(services.dialogs.confirmations[0].message).toMatch(
      'Only the one on May 10',
    );
    expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();
  });

  test('a failure is shown and the event stays', async () => {
    await renderWithEvent({}, {writeFailureCode: 'forbidden'});
    await pressButton(/^Dentist/);
    await pressButton('Delete event');
    expect(
      screen.getByText('This calendar doesn’t allow that change.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function renderOffline() {
    const {services} = await renderWithEvent();
    act(() => services.connectivity.setOnline(false));
    await advanceTime();
  }

  test('a cached event is read-only', async () => {
    await renderOffline();
    await pressButton(/^Dentist/);
    expect(screen.getByText(/once you’re back online/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /(Edit|Delete) event/}),
    ).not.toBeOnTheScreen();
  });

  test('New event is blocked with a message', async () => {
    await renderOffline();
    await openNewEvent();
    expect(screen.getByText(/once you’re back online/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });
});
