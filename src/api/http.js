import {CalendarError} from './calendar_error';

const DEFAULT_TIMEOUT_MS = 15000;

/**
 * Resolves with {status, headers, body} for any HTTP status; `body` is null
 * unless the response is JSON. `timeoutMs` covers the response body too.
 */
export async function sendRequest(url, init, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {...init, signal: controller.signal});
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : null,
    };
  } catch (error) {
    throw controller.signal.aborted
      ? new CalendarError('timeout', `No response within ${timeoutMs} ms`)
      : new CalendarError('network', `Request failed: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }
}
