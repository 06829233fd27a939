import {screen, within} from '@testing-library/react-native';
import {renderCalendar, TODAY} from '../support/calendar_app';
import {pressButton, pressControl} from '../support/render_app';

test('acceptance 7: a document placed on 12 May has a dot in the month and is listed on the day', async () => {
  await renderCalendar({documents: [{title: 'Lisbon weekend'}]});
  await pressButton('Wednesday, May 12, 2027');
  await pressButton('Add document');
  await pressButton(/^Lisbon weekend/);

  const cell = screen.getByRole('button', {
    name: 'Wednesday, May 12, 2027, 1 item',
  });
  expect(
    within(cell).getByTestId('entryDot', {includeHiddenElements: true}),
  ).toBeOnTheScreen();

  await pressControl('tab', 'Day');
  expect(
    screen.getByRole('heading', {name: 'Wednesday, May 12'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Lisbon weekend')).toBeOnTheScreen();
});

test('acceptance 8: a denied permission shows the documents and the access banner', async () => {
  const {device, services} = await renderCalendar({
    documents: [{title: 'Lisbon weekend', dayDate: TODAY}],
  });
  device.failureCode = 'accessDenied';
  await pressButton(/Connect calendars/);
  await pressButton(/Calendars on this device/);

  expect(screen.getByText('Lisbon weekend')).toBeOnTheScreen();
  await pressButton(/Grant access in Settings/);
  expect(services.system.openSettingsCount).toBe(1);
});
