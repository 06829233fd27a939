import {Alert} from 'react-native';
import {dialogs} from '../../src/platform/dialogs';

function showConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.confirm({
    title: 'Delete?',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return {answer, buttons, options};
}

test.each([
  ['destructive', true],
  ['cancel', false],
])('the %s button answers %s', async (style, expected) => {
  const {answer, buttons} = showConfirmation();
  buttons.find(button => button.style === style).onPress();
  expect(await answer).toBe(expected);
});

test('a dismissal outside the dialog answers false', async () => {
  const {answer, options} = showConfirmation();
  options.onDismiss();
  expect(await answer).toBe(false);
});
