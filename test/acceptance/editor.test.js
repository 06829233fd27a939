import {fireEvent, screen} from '@testing-library/react-native';
import {
  focusInput,
  getInputs,
  getInputTexts,
  getSavedLines,
  openEditor,
  typeAtEnd,
} from '../support/editor_screen';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';

test('acceptance 5: a cleared item is hidden, and the Completed items sheet restores it', async () => {
  const app = await openEditor(['title: Shop', '']);
  typeAtEnd(focusInput(''), '[] oats\nfigs\ntea');
  await pressControl('checkbox', 'figs');
  await pressButton('Clear completed');
  expect(getInputTexts()).toEqual(['oats', 'tea']);

  await pressButton('1 cleared');
  await pressButton('Restore figs');

  expect(getInputTexts()).toEqual(['oats', 'figs', 'tea']);
  expect(await getSavedLines(app)).toEqual([
    'title: Shop',
    'checklist: oats',
    'checklist: figs',
    'checklist: tea',
  ]);
});

test('acceptance 9: an edit made offline is there after a relaunch', async () => {
  const prepareServices = services => services.connectivity.setOnline(false);
  const app = await renderApp({prepareServices});
  await pressButton('New document');
  typeAtEnd(screen.getByLabelText('Title'), 'Flight notes\n');
  typeAtEnd(getInputs()[0], '# Gate 12\nBoarding at nine');

  await app.relaunch({prepareServices});
  await pressButton(/Flight notes/);

  expect(getInputTexts()).toEqual(['Gate 12', 'Boarding at nine']);
});

test('acceptance 10: a pasted Google Sheets URL becomes a sheet card', async () => {
  await openEditor(['title: Budget', '']);
  fireEvent.changeText(
    focusInput(''),
    'https://docs.google.com/spreadsheets/d/1AbC_dEf/edit#gid=0',
  );
  await advanceTime();

  expect(screen.getByText(/Google Sheets/)).toBeOnTheScreen();
  expect(getInputTexts()).toEqual(['']);
});
