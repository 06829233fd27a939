import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {createSyncStore} from '../../src/platform/sync_store';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

function createStore(responses, platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const nativeModule = Object.fromEntries(
    Object.entries(responses).map(([name, response]) => [
      name,
      jest.fn(async () => response),
    ]),
  );
  requireNativeModule.mockReset().mockReturnValue(nativeModule);
  return {nativeModule, store: createSyncStore({cacheDirectory: '/cache'})};
}

test('is unavailable on Android, without loading the module', async () => {
  const {store} = createStore({}, 'android');
  expect(await store.available()).toBeNull();
  expect(store.isSupported).toBe(false);
  expect(requireNativeModule).not.toHaveBeenCalled();
});

test.each([
  [{accountId: '_abc'}, '_abc'],
  [{}, null],
])('reads the account response %j as %p', async (getAccount, expected) => {
  expect(await createStore({getAccount}).store.available()).toBe(expected);
});

test('opens the zone only for a pull from the start', async () => {
  const fetchChanges = {records: [], cursor: 'next', hasMore: true};
  const {store, nativeModule} = createStore({
    openZone: {zoneId: 'zone'},
    fetchChanges,
  });
  expect(await store.pull(null)).toEqual({...fetchChanges, zoneId: 'zone'});
  expect(await store.pull('next')).toEqual({...fetchChanges, zoneId: null});
  expect(nativeModule.openZone).toHaveBeenCalledTimes(1);
  expect(nativeModule.fetchChanges).toHaveBeenLastCalledWith(
    'next',
    200,
    '/cache/sync',
  );
});

test('a payload cannot replace the id, tag or asset path', async () => {
  const payload = JSON.stringify({
    type: 'block',
    id: 'x',
    serverTag: 'x',
    assetPath: '/documents/ribbonleaf.db',
  });
  const records = [
    {id: 'a', serverTag: '1', payload},
    {id: 'b', serverTag: '2', payload: '', assetPath: '/cache/sync/b'},
  ];
  const page = await createStore({fetchChanges: {records}}).store.pull(
    'cursor',
  );
  expect(page.records).toEqual([
    {id: 'a', serverTag: '1', type: 'block'},
    {id: 'b', serverTag: '2', assetPath: '/cache/sync/b'},
  ]);
});

test('sends the fields as one payload', async () => {
  const {store, nativeModule} = createStore({saveRecords: {results: []}});
  await store.push([
    {
      id: 'a',
      serverTag: null,
      type: 'attachment',
      assetPath: '/documents/a.png',
    },
    {id: 'b', serverTag: '7', fields: null},
  ]);
  expect(nativeModule.saveRecords.mock.lastCall[0]).toStrictEqual([
    {id: 'a', payload: '{"type":"attachment"}', assetPath: '/documents/a.png'},
    {id: 'b', payload: '{"fields":null}', serverTag: '7'},
  ]);
});

test('returns a result for each record', async () => {
  const results = [
    {id: 'a', serverTag: '8'},
    {id: 'b', error: {code: 'conflict'}},
    {id: 'c', error: {code: 'missing'}},
    {id: 'd', error: {code: 'quotaExceeded', retryAfterMs: 300}},
  ];
  expect(await createStore({saveRecords: {results}}).store.push([])).toEqual([
    {id: 'a', status: 'saved', serverTag: '8'},
    {id: 'b', status: 'conflict'},
    {id: 'c', status: 'missing'},
    {id: 'd', status: 'failed', code: 'quotaExceeded', retryAfterMs: 300},
  ]);
});

test('rejects with the code and retry delay of a failed request', async () => {
  const error = {code: 'throttled', message: 'Zone busy', retryAfterMs: 3000};
  await expect(
    createStore({saveRecords: {error}}).store.push([]),
  ).rejects.toMatchObject(error);
});

test('reports an account change until it is unsubscribed', () => {
  const {store, nativeModule} = createStore({});
  const [listener, remove] = [jest.fn(), jest.fn()];
  nativeModule.addListener = jest.fn(() => ({remove}));
  const unsubscribe = store.subscribe(listener);
  const [eventName, emitEvent] = nativeModule.addListener.mock.lastCall;
  emitEvent();
  unsubscribe();
  expect([
    eventName,
    listener.mock.calls.length,
    remove.mock.calls.length,
  ]).toEqual(['onAccountChanged', 1, 1]);
});
