import {fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {chooseRowAction} from '../support/library_app';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';

const FAVORITES = [
  {id: 'garden', title: 'Garden', isFavorite: true, favoriteSortKey: 'a0'},
  {id: 'waves', title: 'Waves', isFavorite: true, favoriteSortKey: 'a1'},
];

const getCardLabels = () =>
  screen
    .getAllByRole('button', {name: /^\w+, Today$/})
    .map(card => card.props.accessibilityLabel);

test('has no Favorites section without favorites', async () => {
  await renderApp({documents: [{title: 'Garden'}]});
  expect(screen.queryByText('Favorites')).toBeNull();
});

test('adds a favorite from the menu of a recent document', async () => {
  await renderApp({documents: [{title: 'Garden'}]});
  await chooseRowAction('Garden', 'Add to favorites');
  expect(getCardLabels()).toEqual(['Garden, Today']);
});

test('opens a favorite', async () => {
  await renderApp({documents: FAVORITES});
  await pressButton('Waves, Today');
  expect(navigationRef.getCurrentRoute().params).toEqual({documentId: 'waves'});
});

test('reorders favorites through a screen reader action', async () => {
  await renderApp({documents: FAVORITES});
  fireEvent(
    screen.getByRole('button', {name: 'Garden, Today'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'moveLater'}},
  );
  await advanceTime();
  expect(getCardLabels()).toEqual(['Waves, Today', 'Garden, Today']);
});

test('remembers the card shape after a relaunch', async () => {
  const app = await renderApp();
  await navigateTo('Settings');
  await pressControl('radio', 'Hexagon');
  await app.relaunch();
  await navigateTo('Settings');
  expect(screen.getByRole('radio', {name: 'Hexagon'})).toBeChecked();
});
