import {MenuView} from '@react-native-menu/menu';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {ICONS} from '../../src/components/controls/icon_set';
import {Menu} from '../../src/platform/menu';
import {MENU_SYMBOLS} from '../../src/platform/menu_symbols';

jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

function renderMenu(props) {
  const onSortByTitle = jest.fn();
  const actions = [
    {
      id: 'sort',
      title: 'Sort',
      actions: [
        {id: 'title', title: 'Title', isSelected: true, onPress: onSortByTitle},
      ],
    },
    {
      id: 'delete',
      title: 'Delete',
      icon: 'trash-2',
      isDestructive: true,
      onPress: jest.fn(),
    },
  ];
  render(
    <Menu accessibilityLabel="More" actions={actions} {...props}>
      <Text>Row</Text>
    </Menu>,
  );
  return {menuView: screen.UNSAFE_getByType(MenuView), onSortByTitle};
}

const selectAction = (menuView, action) =>
  fireEvent(menuView, 'pressAction', {nativeEvent: {event: action.id}});

test('runs the handler of a submenu action', () => {
  const {menuView, onSortByTitle} = renderMenu();
  selectAction(menuView, menuView.props.actions[0].subactions[0]);
  expect(onSortByTitle).toHaveBeenCalledTimes(1);
});

test('ignores the action that opens a submenu', () => {
  const {menuView, onSortByTitle} = renderMenu();
  selectAction(menuView, menuView.props.actions[0]);
  expect(onSortByTitle).not.toHaveBeenCalled();
});

test('maps selection, destructiveness and the iOS symbol', () => {
  expect(renderMenu().menuView.props.actions).toMatchObject([
    {subactions: [{state: 'on'}]},
    {
      attributes: {destructive: true},
      image: Platform.OS === 'ios' ? 'trash' : undefined,
    },
  ]);
});

test('a tap menu is a labelled button', () => {
  renderMenu();
  expect(screen.getByRole('button', {name: 'More'})).toBeTruthy();
});

test('a long-press menu leaves accessibility to its child', () => {
  const {menuView} = renderMenu({opensOnLongPress: true});
  expect(menuView.props.shouldOpenOnLongPress).toBe(true);
  expect(screen.queryByRole('button')).toBeNull();
});

test('every symbol belongs to an icon of the app', () => {
  expect(Object.keys(MENU_SYMBOLS).filter(name => !ICONS[name])).toEqual([]);
});
