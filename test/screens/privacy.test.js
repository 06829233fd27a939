import {inspect} from 'node:util';
import {act, screen} from '@testing-library/react-native';
import {createGoogleCalendarSource} from '../../src/api/google_calendar_source';
import {createGooglePkceAuthorizer} from '../../src/api/google_pkce_authorizer';
import {GOOGLE_SCOPES} from '../../src/api/google_scopes';
import {registerCleanup} from '../support/cleanup';
import {focusInput, typeAtEnd} from '../support/editor_screen';
import {
  advanceTime,
  navigateTo,
  openTab,
  renderApp,
  setAppState,
} from '../support/render_app';

const PRIVATE_WORD = 'quillwort';
const DOCUMENT = {
  id: 'notes',
  title: PRIVATE_WORD,
  blocks: [
    'Read',
    {type: 'formula', content: {text: `\\${PRIVATE_WORD}`}},
    {
      type: 'webCard',
      content: {url: 'https://youtu.be/abc', kind: 'video', text: ''},
    },
  ],
};
const LOG_METHODS = ['debug', 'error', 'info', 'log', 'trace', 'warn'];
// One body answers both the token endpoint and the calendar list.
const GOOGLE_BODY = JSON.stringify({
  access_token: 'access',
  refresh_token: 'refresh',
  expires_in: 3599,
  scope: GOOGLE_SCOPES.join(' '),
});

function replaceMethod(target, name, implementation) {
  const original = target[name];
  target[name] = jest.fn(implementation);
  registerCleanup(() => (target[name] = original));
  return target[name].mock.calls;
}

/** Replaces every network API of the runtime. Returns the function that lists their calls. */
function recordRequests() {
  const callLists = [
    replaceMethod(global, 'fetch', async () => ({
      status: 200,
      headers: new Map([['Content-Type', 'application/json']]),
      text: async () => GOOGLE_BODY,
    })),
    replaceMethod(global, 'XMLHttpRequest'),
    replaceMethod(global, 'WebSocket'),
  ];
  return () => callLists.flat();
}

function installGoogleSource(services) {
  const {browser, crypto} = services;
  browser.setAuthHandler((url, redirectUrl) => ({
    type: 'success',
    url: `${redirectUrl}?code=code&state=${new URL(url).searchParams.get('state')}`,
  }));
  services.calendarSources.google = createGoogleCalendarSource({
    authorizer: createGooglePkceAuthorizer({
      clientId: '123-abc.apps.googleusercontent.com',
      browser,
      crypto,
      tokenStore: {setRefreshToken: async () => {}},
    }),
  });
}

const launchApp = () =>
  renderApp({documents: [DOCUMENT], prepareServices: installGoogleSource});

async function runJob(startJob) {
  await act(async () => {
    const job = startJob();
    await jest.advanceTimersByTimeAsync(1000);
    await job;
  });
}

// A native view fetches a remote `source` without any call that JavaScript sees.
const listRemoteSources = () =>
  screen.UNSAFE_root.findAll(({props}) =>
    /^https?:/.test(props.source?.uri),
  ).map(({props}) => props.source.uri);

async function visitScreens() {
  const remoteSources = listRemoteSources();
  for (const name of [
    'Reader',
    'Presenter',
    'Settings',
    'CalendarSettings',
    'SyncSettings',
    'Paywall',
    'Trash',
  ]) {
    await navigateTo(name, {documentId: DOCUMENT.id});
    remoteSources.push(...listRemoteSources());
  }
  for (const name of ['Library', 'Links', 'Calendar', 'Search', 'Home']) {
    await openTab(name);
    remoteSources.push(...listRemoteSources());
  }
  return remoteSources;
}

async function transferDocuments({services: {pickers}, store}) {
  for (const format of ['pdf', 'zip']) {
    await runJob(() =>
      store.exporter.exportDocument({documentId: DOCUMENT.id, format}),
    );
  }
  pickers.queueFiles([
    {
      fileName: 'a.md',
      content: `![${PRIVATE_WORD}](https://example.org/a.png)`,
    },
  ]);
  await runJob(store.importer.chooseFiles);
  await runJob(store.importer.importNotes);
  await runJob(store.backup.createBackup);
  pickers.queueFiles(pickers.savedFiles);
  await runJob(store.backup.chooseBackup);
  await runJob(() => store.backup.restoreBackup({includesProfile: true}));
  expect([store.importer.status, store.backup.outcome.kind]).toEqual([
    'finished',
    'restored',
  ]);
}

/** Writes, searches, exports, imports, backs up and opens each screen, with Google on offer. */
async function runJourney() {
  const app = await launchApp();
  const {store} = app;
  await navigateTo('Editor', {documentId: DOCUMENT.id});
  typeAtEnd(focusInput('Read'), ` ${PRIVATE_WORD}.org`);
  await advanceTime();
  await runJob(() =>
    store.links.addLink({url: 'https://youtu.be/abc', title: PRIVATE_WORD}),
  );
  await runJob(() => store.search.findDocuments(PRIVATE_WORD, {limit: 10}));
  await runJob(() => store.calendar.connectAccount('device'));
  await transferDocuments(app);
  const remoteSources = await visitScreens();
  await setAppState('background');
  await setAppState('active');
  await advanceTime(60000);
  return remoteSources;
}

test('a full journey makes no network request and logs no document text', async () => {
  const listRequests = recordRequests();
  const logs = LOG_METHODS.map(name => replaceMethod(console, name));
  const remoteSources = await runJourney();
  expect({
    requests: listRequests(),
    remoteSources,
    isTextLogged: inspect(logs, {depth: 8}).includes(PRIVATE_WORD),
  }).toEqual({requests: [], remoteSources: [], isTextLogged: false});
});

test('connecting Google calls only Google, and sends no document text', async () => {
  const listRequests = recordRequests();
  const {store} = await launchApp();
  await runJob(() => store.calendar.connectAccount('google'));
  await openTab('Calendar');
  expect(new Set(listRequests().map(([url]) => new URL(url).host))).toEqual(
    new Set(['oauth2.googleapis.com', 'www.googleapis.com']),
  );
  expect(JSON.stringify(listRequests())).not.toContain(PRIVATE_WORD);
});
