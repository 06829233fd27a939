import {createGoogleCalendarSource} from '../../src/api/google_calendar_source';
import {createGooglePkceAuthorizer} from '../../src/api/google_pkce_authorizer';
import {startGoogleServer} from './google_server';

/**
 * The real Google source and authorizer, signed in, on two loopback servers.
 * Backoff delays are recorded in `delays` and not awaited.
 */
export async function createGoogleFixture({timeoutMs} = {}) {
  const server = await startGoogleServer();
  const oauthServer = await startGoogleServer();
  oauthServer.queueReplies({body: {access_token: 'access1', expires_in: 3599}});
  const delays = [];
  const source = createGoogleCalendarSource({
    authorizer: createGooglePkceAuthorizer({
      clientId: '123-abc.apps.googleusercontent.com',
      oauthUrl: oauthServer.url,
      tokenStore: {getRefreshToken: async () => 'refresh1'},
    }),
    apiUrl: server.url,
    timeoutMs,
    wait: async delayMs => delays.push(delayMs),
  });
  return {source, server, oauthServer, delays};
}
