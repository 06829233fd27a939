import {requireNativeModule} from 'expo';
import {CalendarError} from '../api/calendar_error';
import {assertScopesGranted, GOOGLE_SCOPES} from '../api/google_scopes';

function throwCalendarError(error) {
  const code = error.code === 'ERR_NETWORK' ? 'network' : 'signInFailed';
  throw new CalendarError(code, error.message);
}

/** The Android authorizer. Google Play services stores and renews the tokens. */
export function createGooglePlayAuthorizer() {
  const nativeModule = requireNativeModule('GoogleAuthorization');

  function requestGrant({isInteractive}) {
    return nativeModule
      .authorize(GOOGLE_SCOPES, isInteractive)
      .catch(throwCalendarError);
  }

  return {
    async signIn() {
      const grant = await requestGrant({isInteractive: true});
      if (!grant) {
        return false;
      }
      assertScopesGranted(grant.grantedScopes);
      return true;
    },

    async getAccessToken() {
      const grant = await requestGrant({isInteractive: false});
      if (!grant?.accessToken) {
        throw new CalendarError('tokenExpired', 'Consent is required again');
      }
      return grant.accessToken;
    },

    invalidateAccessToken(accessToken) {
      return nativeModule.clearToken(accessToken).catch(throwCalendarError);
    },

    signOut(accountName) {
      return nativeModule.revokeAccess(accountName, GOOGLE_SCOPES).then(
        () => true,
        () => false,
      );
    },
  };
}
