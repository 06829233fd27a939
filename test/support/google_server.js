import http from 'node:http';
import {registerCleanup} from './cleanup';

export const NO_RESPONSE = {isHanging: true};

/** An error reply in the format of the Calendar API's error guide. */
export const createErrorReply = (status, reason, headers) => ({
  status,
  headers,
  body: {
    error: {
      errors: [{domain: 'global', reason, message: reason}],
      code: status,
      message: reason,
    },
  },
});

export const createEventResource = fields => ({
  kind: 'calendar#event',
  etag: '"1"',
  id: 'event1',
  status: 'confirmed',
  summary: 'Dentist',
  organizer: {email: 'writer@example.org', self: true},
  start: {dateTime: '2027-05-12T14:30:00+02:00'},
  end: {dateTime: '2027-05-12T15:15:00+02:00'},
  ...fields,
});

/**
 * Starts a loopback server that records `requests` and answers them with the
 * queued replies, in order. A reply is {status?, headers?, body?} or NO_RESPONSE.
 */
export async function startGoogleServer() {
  const requests = [];
  const replies = [];
  const server = http.createServer(async (request, response) => {
    let body = '';
    for await (const chunk of request) {
      body += chunk;
    }
    const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
    const isJson = request.headers['content-type'] === 'application/json';
    requests.push({
      method: request.method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: isJson
        ? JSON.parse(body)
        : Object.fromEntries(new URLSearchParams(body)),
    });
    const reply = replies.shift() ?? createErrorReply(400, 'noReplyQueued');
    if (!reply.isHanging) {
      response.writeHead(reply.status ?? 200, {
        'Content-Type': 'application/json; charset=UTF-8',
        ...reply.headers,
      });
      response.end(JSON.stringify(reply.body));
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  function close() {
    server.closeAllConnections();
    return new Promise(resolve => server.close(resolve));
  }
  registerCleanup(close);

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    queueReplies: (...queued) => replies.push(...queued),
    close,
  };
}
