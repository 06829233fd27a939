import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {PALETTES} from '../../src/theme/tokens';
import {
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';

const TABS = ['Home', 'Library', 'Links', 'Calendar', 'Search'];

function findBackgroundColors() {
  const views = screen.root.findAll(node => typeof node.type === 'string');
  return new Set(
    views.map(view => StyleSheet.flatten(view.props.style)?.backgroundColor),
  );
}

function expectDarkScreens() {
  const colors = findBackgroundColors();
  expect(colors).toContain(PALETTES.dark.background);
  expect(colors).not.toContain(PALETTES.light.background);
  expect(colors).not.toContain(PALETTES.light.surfaceMuted);
}

async function chooseDarkTheme() {
  await navigateTo('Settings');
  await pressControl('tab', 'Dark');
}

test('acceptance 12: the dark theme redraws every open screen', async () => {
  await renderApp();
  for (const tab of TABS.toReversed()) {
    await openTab(tab);
  }
  await pressButton('New document');
  await chooseDarkTheme();
  expectDarkScreens();
});

test('acceptance 12: the dark theme survives a restart', async () => {
  const app = await renderApp();
  await chooseDarkTheme();
  const {services} = await app.relaunch();
  expectDarkScreens();
  expect(services.system.colorScheme).toBe('dark');
});
