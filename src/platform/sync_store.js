import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {SyncError} from '../utils/sync_error';
import {getTransferDirectory, parseRemoteObject} from '../utils/sync_transfer';

const PAGE_SIZE = 200;

const rejectUnavailable = () => Promise.reject(new SyncError('unavailable'));

const UNSUPPORTED_STORE = {
  isSupported: false,
  available: async () => null,
  pull: rejectUnavailable,
  push: rejectUnavailable,
  subscribe: () => () => {},
};

async function unwrapResponse(request) {
  const response = await request;
  if (response.error) {
    throw new SyncError(response.error.code, response.error);
  }
  return response;
}

// The adapter omits absent keys, which a Swift record then reads as nil.
const encodeRecord = ({id, serverTag, assetPath, ...payload}) => ({
  id,
  payload: JSON.stringify(payload),
  ...(serverTag !== null && {serverTag}),
  ...(assetPath && {assetPath}),
});

// The native keys come last, so that a payload cannot name a local file.
const decodeRecord = ({id, serverTag, assetPath, payload}) => ({
  ...parseRemoteObject(payload),
  id,
  serverTag,
  assetPath,
});

function decodeResult({id, serverTag, error}) {
  if (!error) {
    return {id, status: 'saved', serverTag};
  }
  return error.code === 'conflict' || error.code === 'missing'
    ? {id, status: error.code}
    : {id, status: 'failed', ...error};
}

/** Creates the `SyncStore` service over modules/cloud-sync. docs/sync.md describes its interface. */
export function createSyncStore(files) {
  if (Platform.OS !== 'ios') {
    return UNSUPPORTED_STORE;
  }
  const nativeModule = requireNativeModule('CloudSync');
  return {
    isSupported: true,

    async available() {
      const {accountId} = await unwrapResponse(nativeModule.getAccount());
      return accountId ?? null;
    },

    async pull(since) {
      const zone =
        since === null ? await unwrapResponse(nativeModule.openZone()) : null;
      const {records, cursor, hasMore} = await unwrapResponse(
        nativeModule.fetchChanges(
          since,
          PAGE_SIZE,
          getTransferDirectory(files),
        ),
      );
      return {
        records: records.map(decodeRecord),
        cursor,
        hasMore,
        zoneId: zone?.zoneId ?? null,
      };
    },

    async push(records) {
      const {results} = await unwrapResponse(
        nativeModule.saveRecords(records.map(encodeRecord)),
      );
      return results.map(decodeResult);
    },

    subscribe(listener) {
      const subscription = nativeModule.addListener('onAccountChanged', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
