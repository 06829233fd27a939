import {Platform} from 'react-native';
import {createGoogleCalendarSource} from '../api/google_calendar_source';
import {createGooglePkceAuthorizer} from '../api/google_pkce_authorizer';
import {GOOGLE_OAUTH} from '../config';
import {createDeviceCalendarSource} from './device_calendar_source';
import {createGooglePlayAuthorizer} from './google_play_authorizer';
import {googleTokenStore} from './google_token_store';

function createGoogleAuthorizer({browser, crypto, oauth}) {
  if (Platform.OS === 'android') {
    return oauth.isAndroidClientRegistered
      ? createGooglePlayAuthorizer()
      : null;
  }
  return oauth.iosClientId
    ? createGooglePkceAuthorizer({
        clientId: oauth.iosClientId,
        browser,
        crypto,
        tokenStore: googleTokenStore,
      })
    : null;
}

/** CalendarSources by provider. `google` is absent without an OAuth client. */
export function createCalendarSources({browser, crypto, oauth = GOOGLE_OAUTH}) {
  const authorizer = createGoogleAuthorizer({browser, crypto, oauth});
  return {
    device: createDeviceCalendarSource(),
    ...(authorizer && {google: createGoogleCalendarSource({authorizer})}),
  };
}
