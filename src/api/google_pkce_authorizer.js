import {CalendarError} from './calendar_error';
import {assertScopesGranted, GOOGLE_SCOPES} from './google_scopes';
import {sendRequest} from './http';

const CONSENT_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const EXPIRY_MARGIN_MS = 60000;

function encodeHex(bytes) {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

function convertToBase64Url(base64) {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createTokenError({status, body}, invalidGrantCode) {
  const message = `Token endpoint returned ${status} ${body?.error ?? ''}`;
  if (body?.error === 'invalid_grant') {
    return new CalendarError(invalidGrantCode, message);
  }
  const isTransient = status === 429 || status >= 500;
  return new CalendarError(
    isTransient ? 'unavailable' : 'signInFailed',
    message,
  );
}

/**
 * The iOS authorizer: OAuth 2.0 authorization code flow with PKCE (S256).
 * The refresh token lives in `tokenStore`, the access token in memory only.
 */
export function createGooglePkceAuthorizer({
  clientId,
  browser,
  crypto,
  tokenStore,
  oauthUrl = 'https://oauth2.googleapis.com',
  timeoutMs,
}) {
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauth2redirect`;
  let session = null;
  let pendingRefresh = null;

  function postForm(path, fields) {
    const init = {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: new URLSearchParams(fields).toString(),
    };
    return sendRequest(`${oauthUrl}${path}`, init, timeoutMs);
  }

  async function requestTokens(fields, invalidGrantCode) {
    const response = await postForm('/token', {client_id: clientId, ...fields});
    if (response.status !== 200 || !response.body?.access_token) {
      throw createTokenError(response, invalidGrantCode);
    }
    return response.body;
  }

  function startSession(tokens) {
    session = {
      accessToken: tokens.access_token,
      expiresAt: Date.now() + tokens.expires_in * 1000 - EXPIRY_MARGIN_MS,
    };
    return session.accessToken;
  }

  async function requestAuthorizationCode(codeVerifier) {
    const state = encodeHex(await crypto.getRandomBytes(16));
    const query = new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: GOOGLE_SCOPES.join(' '),
      state,
      code_challenge: convertToBase64Url(
        await crypto.digestSha256(codeVerifier),
      ),
      code_challenge_method: 'S256',
    });
    const result = await browser.openAuth(
      `${CONSENT_URL}?${query.toString()}`,
      redirectUri,
    );
    if (result.type !== 'success') {
      return null;
    }
    const {searchParams} = new URL(result.url);
    if (searchParams.get('state') !== state) {
      throw new CalendarError('signInFailed', 'Redirect state does not match');
    }
    const errorName = searchParams.get('error');
    if (errorName && errorName !== 'access_denied') {
      throw new CalendarError('signInFailed', `Redirect error ${errorName}`);
    }
    return searchParams.get('code');
  }

  async function refreshAccessToken() {
    const refreshToken = await tokenStore.getRefreshToken();
    if (!refreshToken) {
      throw new CalendarError('tokenExpired', 'No refresh token is stored');
    }
    return startSession(
      await requestTokens(
        {grant_type: 'refresh_token', refresh_token: refreshToken},
        'tokenExpired',
      ),
    );
  }

  return {
    /** Resolves false when the user cancels or declines. */
    async signIn() {
      const codeVerifier = encodeHex(await crypto.getRandomBytes(32));
      const code = await requestAuthorizationCode(codeVerifier);
      if (!code) {
        return false;
      }
      const tokens = await requestTokens(
        {
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        },
        'signInFailed',
      );
      assertScopesGranted(tokens.scope.split(' '));
      await tokenStore.setRefreshToken(tokens.refresh_token);
      startSession(tokens);
      return true;
    },

    async getAccessToken() {
      if (session && session.expiresAt > Date.now()) {
        return session.accessToken;
      }
      pendingRefresh ??= refreshAccessToken().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },

    async invalidateAccessToken(accessToken) {
      if (session?.accessToken === accessToken) {
        session = null;
      }
    },

    /** Deletes the token, then resolves whether Google confirmed the revocation. */
    async signOut() {
      const token = await tokenStore.getRefreshToken();
      await tokenStore.deleteRefreshToken();
      session = null;
      if (!token) {
        return true;
      }
      // Status 400 (invalid_token) means that the grant is already revoked.
      return postForm('/revoke', {token}).then(
        ({status}) => status === 200 || status === 400,
        () => false,
      );
    },
  };
}
