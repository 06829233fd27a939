import {Platform} from 'react-native';
import {getItem, setItem} from 'react-native-sensitive-info';
import {GOOGLE_SCOPES} from '../../src/api/google_scopes';
import {createCalendarSources} from '../../src/platform/calendar_sources';
import {createGooglePlayAuthorizer} from '../../src/platform/google_play_authorizer';
import {googleTokenStore} from '../../src/platform/google_token_store';

const mockModule = {
  authorize: jest.fn(),
  clearToken: jest.fn(),
  revokeAccess: jest.fn(),
};
jest.mock('expo', () => ({requireNativeModule: () => mockModule}));
jest.mock('react-native-calendar-events', () => ({}));
jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

describe('createCalendarSources', () => {
  const IOS_ONLY = {
    iosClientId: '1.apps.googleusercontent.com',
    isAndroidClientRegistered: false,
  };
  const ANDROID_ONLY = {iosClientId: '', isAndroidClientRegistered: true};

  test('offers Google with the client of this platform', () => {
    const oauth = Platform.select({ios: IOS_ONLY, android: ANDROID_ONLY});
    expect(Object.keys(createCalendarSources({oauth}))).toEqual([
      'device',
      'google',
    ]);
  });

  test('does not offer Google without it', () => {
    const oauth = Platform.select({ios: ANDROID_ONLY, android: IOS_ONLY});
    expect(Object.keys(createCalendarSources({oauth}))).toEqual(['device']);
  });
});

describe('googleTokenStore', () => {
  test('stores the token without a biometric prompt', async () => {
    await googleTokenStore.setRefreshToken('refresh1');
    expect(setItem).toHaveBeenCalledWith('refreshToken', 'refresh1', {
      service: 'google_calendar',
      accessControl: 'none',
    });
  });

  test.each([
    [{value: 'refresh1'}, 'refresh1'],
    [null, null],
  ])('reads item %j as %j', async (item, expected) => {
    getItem.mockResolvedValue(item);
    expect(await googleTokenStore.getRefreshToken()).toBe(expected);
  });
});

describe('createGooglePlayAuthorizer', () => {
  const authorizer = createGooglePlayAuthorizer();

  test('signIn resolves false on cancel', async () => {
    mockModule.authorize.mockResolvedValue(null);
    expect(await authorizer.signIn()).toBe(false);
  });

  test('signIn rejects a partial grant', async () => {
    mockModule.authorize.mockResolvedValue({
      accessToken: 'access1',
      grantedScopes: [GOOGLE_SCOPES[0]],
    });
    await expect(authorizer.signIn()).rejects.toMatchObject({
      code: 'scopeMissing',
    });
  });

  test('getAccessToken never opens the consent screen', async () => {
    mockModule.authorize.mockResolvedValue(null);
    await expect(authorizer.getAccessToken()).rejects.toMatchObject({
      code: 'tokenExpired',
    });
    expect(mockModule.authorize).toHaveBeenLastCalledWith(GOOGLE_SCOPES, false);
  });

  test('a network error is not an expired token', async () => {
    mockModule.authorize.mockRejectedValue({code: 'ERR_NETWORK', message: '7'});
    await expect(authorizer.getAccessToken()).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('signOut resolves false when the revocation fails', async () => {
    mockModule.revokeAccess.mockRejectedValue({
      code: 'ERR_NETWORK',
      message: '7',
    });
    expect(await authorizer.signOut('writer@example.org')).toBe(false);
  });
});
