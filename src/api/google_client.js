import {waitForDuration} from '../utils/scheduling';
import {CalendarError} from './calendar_error';
import {sendRequest} from './http';

const MAX_RETRY_COUNT = 3;
const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 10000;
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const ERROR_CODES_BY_STATUS = {
  401: 'tokenExpired',
  403: 'forbidden',
  404: 'notFound',
  410: 'notFound',
  412: 'conflict',
};

function getReason(response) {
  return response.body?.error?.errors?.[0]?.reason;
}

function isTransient(response) {
  return (
    response.status === 429 ||
    response.status >= 500 ||
    (response.status === 403 &&
      RATE_LIMIT_REASONS.includes(getReason(response)))
  );
}

function getErrorCode(response) {
  if (isTransient(response) || getReason(response) === 'quotaExceeded') {
    return 'unavailable';
  }
  if (getReason(response) === 'insufficientPermissions') {
    return 'tokenExpired';
  }
  return ERROR_CODES_BY_STATUS[response.status] ?? 'rejected';
}

function getRetryDelayMs(response, retryIndex) {
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
  const backoffMs = BASE_DELAY_MS * (2 ** retryIndex + Math.random());
  return Math.min(retryAfterMs || backoffMs, MAX_DELAY_MS);
}

/**
 * Transport for the Google Calendar API v3: one token refresh after a 401,
 * exponential backoff for rate limits and server errors, and paging.
 */
export function createGoogleClient({
  authorizer,
  apiUrl = 'https://www.googleapis.com/calendar/v3',
  timeoutMs,
  wait = waitForDuration,
}) {
  async function sendAuthorized(url, init, canRefresh = true) {
    const accessToken = await authorizer.getAccessToken();
    const headers = {...init.headers, Authorization: `Bearer ${accessToken}`};
    const response = await sendRequest(url, {...init, headers}, timeoutMs);
    if (response.status !== 401 || !canRefresh) {
      return response;
    }
    await authorizer.invalidateAccessToken(accessToken);
    return sendAuthorized(url, init, false);
  }

  async function sendWithBackoff(url, init, retryIndex = 0) {
    const response = await sendAuthorized(url, init);
    if (!isTransient(response) || retryIndex === MAX_RETRY_COUNT) {
      return response;
    }
    await wait(getRetryDelayMs(response, retryIndex));
    return sendWithBackoff(url, init, retryIndex + 1);
  }

  /** Resolves with the JSON body, or rejects with a CalendarError. */
  async function requestResource(method, path, {query, body, etag} = {}) {
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await sendWithBackoff(`${apiUrl}${path}${search}`, {
      method,
      headers: {
        ...(body && {'Content-Type': 'application/json'}),
        ...(etag && {'If-Match': etag}),
      },
      body: body && JSON.stringify(body),
    });
    const {status} = response;
    if (status >= 300) {
      throw new CalendarError(
        getErrorCode(response),
        response.body?.error?.message ?? `${method} returned status ${status}`,
        {status},
      );
    }
    if (method !== 'DELETE' && !response.body) {
      throw new CalendarError('network', `${method} returned no JSON body`);
    }
    return response.body;
  }

  /** An empty page can still carry a nextPageToken. */
  async function listItems(path, query) {
    const pages = [];
    let pageToken;
    do {
      const page = await requestResource('GET', path, {
        query: {...query, ...(pageToken && {pageToken})},
      });
      pages.push(page.items ?? []);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return pages.flat();
  }

  return {requestResource, listItems};
}
