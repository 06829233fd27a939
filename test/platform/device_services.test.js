import Clipboard from '@react-native-clipboard/clipboard';
import {viewDocument} from '@react-native-documents/viewer';
import {Asset} from 'expo-asset';
import {digestStringAsync} from 'expo-crypto';
import {impactAsync} from 'expo-haptics';
import {getCalendars, getLocales} from 'expo-localization';
import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {openDatabaseAsync} from 'expo-sqlite';
import {Appearance} from 'react-native';
import {clipboard} from '../../src/platform/clipboard';
import {createConnectivity} from '../../src/platform/connectivity';
import {crypto} from '../../src/platform/crypto';
import {openDatabase} from '../../src/platform/database';
import {fileViewer} from '../../src/platform/file_viewer';
import {fonts} from '../../src/platform/fonts';
import {haptics} from '../../src/platform/haptics';
import {locale} from '../../src/platform/locale';
import {system} from '../../src/platform/system';
import {FONTS} from '../../src/theme/tokens';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-documents/viewer', () => ({viewDocument: jest.fn()}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  CryptoEncoding: {BASE64: 'base64'},
  digestStringAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));
jest.mock('../../src/platform/files', () => ({
  files: {readBase64: async path => `base64 of ${path}`},
}));

test('the database opens without finalizing statements on close', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('ribbonleaf.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test('the digest is SHA-256 in base64', async () => {
  await crypto.digestSha256('verifier');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'verifier', {
    encoding: 'base64',
  });
});

test('the file viewer receives a file URL and the original name', async () => {
  await fileViewer.openFile({
    path: '/files/1.pdf',
    mime: 'application/pdf',
    fileName: 'Plan.pdf',
  });
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///files/1.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Plan.pdf',
  });
});

test('a font is read from its decoded local path', async () => {
  jest
    .spyOn(Asset, 'loadAsync')
    .mockResolvedValue([{localUri: 'file:///My%20App/Inter.ttf'}]);
  expect(await fonts.readBase64(FONTS.regular)).toBe(
    'base64 of /My App/Inter.ttf',
  );
});

test('the clipboard receives text', () => {
  clipboard.setText('oats');
  expect(Clipboard.setString).toHaveBeenCalledWith('oats');
});

test('the haptic is a light impact', () => {
  haptics.playLightImpact();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a failed haptic does not reject, since no caller awaits it', async () => {
  impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await expect(haptics.playLightImpact()).resolves.toBeUndefined();
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false}, false],
  [{}, true],
])('network state %j is online: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await createConnectivity().isOnline()).toBe(expected);
});

test('a connectivity listener receives each state until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  const [reportState] = addNetworkStateListener.mock.lastCall;
  reportState({isConnected: false});
  unsubscribe();
  reportState({isConnected: true});
  expect(listener.mock.calls).toEqual([[false]]);
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('native firstWeekday %s becomes %s', (firstWeekday, expected) => {
  getLocales.mockReturnValue([{languageTag: 'pt-BR', regionCode: 'BR'}]);
  getCalendars.mockReturnValue([{firstWeekday, uses24hourClock: false}]);
  expect(locale.getPreferences()).toEqual({
    languageTags: ['pt-BR'],
    regionCode: 'BR',
    firstWeekday: expected,
    uses24HourClock: false,
  });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('color scheme %s reaches Appearance as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.setColorScheme(colorScheme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
