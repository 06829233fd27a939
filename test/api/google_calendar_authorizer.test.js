import {createHash} from 'node:crypto';
import {createGooglePkceAuthorizer} from '../../src/api/google_pkce_authorizer';
import {GOOGLE_SCOPES} from '../../src/api/google_scopes';
import {createFakeBrowser} from '../fakes/browser';
import {createFakeCrypto} from '../fakes/crypto';
import {startGoogleServer} from '../support/google_server';

const REDIRECT_URI = 'com.googleusercontent.apps.123-abc:/oauth2redirect';
const createTokenReply = fields => ({
  body: {
    access_token: 'access1',
    expires_in: 3599,
    scope: GOOGLE_SCOPES.join(' '),
    token_type: 'Bearer',
    ...fields,
  },
});

async function createFixture({refreshToken = null, redirectQuery} = {}) {
  const server = await startGoogleServer();
  const browser = createFakeBrowser();
  const fixture = {server, browser, refreshToken};
  browser.setAuthHandler((url, redirectUrl) => {
    fixture.consentQuery = Object.fromEntries(new URL(url).searchParams);
    const query = new URLSearchParams({
      state: fixture.consentQuery.state,
      ...(redirectQuery ?? {code: '4/code'}),
    });
    return {type: 'success', url: `${redirectUrl}?${query}`};
  });
  fixture.authorizer = createGooglePkceAuthorizer({
    clientId: '123-abc.apps.googleusercontent.com',
    browser,
    crypto: createFakeCrypto(),
    oauthUrl: server.url,
    tokenStore: {
      getRefreshToken: async () => fixture.refreshToken,
      setRefreshToken: async token =>
        Object.assign(fixture, {refreshToken: token}),
      deleteRefreshToken: async () =>
        Object.assign(fixture, {refreshToken: null}),
    },
  });
  return fixture;
}

describe('signIn', () => {
  test('exchanges the code with the verifier of the S256 challenge', async () => {
    const fixture = await createFixture();
    fixture.server.queueReplies(createTokenReply({refresh_token: 'refresh1'}));

    expect(await fixture.authorizer.signIn()).toBe(true);

    const {body} = fixture.server.requests[0];
    expect(body).toEqual({
      client_id: '123-abc.apps.googleusercontent.com',
      grant_type: 'authorization_code',
      code: '4/code',
      code_verifier: expect.stringMatching(/^[\w.~-]{43,128}$/),
      redirect_uri: REDIRECT_URI,
    });
    expect(fixture.consentQuery).toMatchObject({
      code_challenge: createHash('sha256')
        .update(body.code_verifier)
        .digest('base64url'),
      code_challenge_method: 'S256',
      redirect_uri: REDIRECT_URI,
      scope: GOOGLE_SCOPES.join(' '),
    });
    expect(fixture.refreshToken).toBe('refresh1');
  });

  test('resolves false when the browser is closed', async () => {
    const {authorizer, browser} = await createFixture();
    browser.setAuthHandler(() => ({type: 'cancel'}));
    expect(await authorizer.signIn()).toBe(false);
  });

  test('resolves false when consent is declined', async () => {
    const {authorizer} = await createFixture({
      redirectQuery: {error: 'access_denied'},
    });
    expect(await authorizer.signIn()).toBe(false);
  });

  test('does not exchange a code that has another state', async () => {
    const {authorizer, server} = await createFixture({
      redirectQuery: {code: '4/code', state: 'other'},
    });
    await expect(authorizer.signIn()).rejects.toMatchObject({
      code: 'signInFailed',
    });
    expect(server.requests).toEqual([]);
  });

  test('stores no token when a scope is deselected', async () => {
    const fixture = await createFixture();
    fixture.server.queueReplies(
      createTokenReply({refresh_token: 'refresh1', scope: GOOGLE_SCOPES[0]}),
    );
    await expect(fixture.authorizer.signIn()).rejects.toMatchObject({
      code: 'scopeMissing',
    });
    expect(fixture.refreshToken).toBeNull();
  });
});

describe('getAccessToken', () => {
  test('shares one refresh between concurrent and later calls', async () => {
    const fixture = await createFixture({refreshToken: 'refresh1'});
    const {authorizer, server} = fixture;
    server.queueReplies(createTokenReply());

    const tokens = await Promise.all([
      authorizer.getAccessToken(),
      authorizer.getAccessToken(),
    ]);

    expect([...tokens, await authorizer.getAccessToken()]).toEqual([
      'access1',
      'access1',
      'access1',
    ]);
    expect(server.requests.map(request => request.body.refresh_token)).toEqual([
      'refresh1',
    ]);
    expect(fixture.refreshToken).toBe('refresh1');
  });

  test('refreshes a token that is about to expire', async () => {
    const {authorizer, server} = await createFixture({
      refreshToken: 'refresh1',
    });
    server.queueReplies(
      createTokenReply({expires_in: 30}),
      createTokenReply({access_token: 'access2'}),
    );
    await authorizer.getAccessToken();
    expect(await authorizer.getAccessToken()).toBe('access2');
  });

  test('refreshes an invalidated token', async () => {
    const {authorizer, server} = await createFixture({
      refreshToken: 'refresh1',
    });
    server.queueReplies(
      createTokenReply(),
      createTokenReply({access_token: 'access2'}),
    );
    await authorizer.invalidateAccessToken(await authorizer.getAccessToken());
    expect(await authorizer.getAccessToken()).toBe('access2');
  });

  test.each([
    [400, 'invalid_grant', 'tokenExpired'],
    [503, 'internal_failure', 'unavailable'],
  ])('maps status %i %s to %s', async (status, error, code) => {
    const {authorizer, server} = await createFixture({
      refreshToken: 'refresh1',
    });
    server.queueReplies({status, body: {error}});
    await expect(authorizer.getAccessToken()).rejects.toMatchObject({code});
  });

  test('does not treat a network failure as an expired token', async () => {
    const {authorizer, server} = await createFixture({
      refreshToken: 'refresh1',
    });
    await server.close();
    await expect(authorizer.getAccessToken()).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('reports a missing refresh token as expired', async () => {
    const {authorizer} = await createFixture();
    await expect(authorizer.getAccessToken()).rejects.toMatchObject({
      code: 'tokenExpired',
    });
  });
});

describe('signOut', () => {
  test('revokes and deletes the refresh token', async () => {
    const fixture = await createFixture({refreshToken: 'refresh1'});
    fixture.server.queueReplies({body: {}});
    expect(await fixture.authorizer.signOut()).toBe(true);
    expect(fixture.server.requests).toMatchObject([
      {path: '/revoke', body: {token: 'refresh1'}},
    ]);
    expect(fixture.refreshToken).toBeNull();
  });

  test('deletes the refresh token when Google is unreachable', async () => {
    const fixture = await createFixture({refreshToken: 'refresh1'});
    await fixture.server.close();
    expect(await fixture.authorizer.signOut()).toBe(false);
    expect(fixture.refreshToken).toBeNull();
  });
});
