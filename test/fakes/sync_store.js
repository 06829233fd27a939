import {
  getByteCount,
  getTransferDirectory,
} from '../../src/utils/sync_transfer';
import {SyncError} from '../../src/utils/sync_error';
import {createFakeCloud} from './cloud_zone';

/**
 * The SyncStore of one device, as strict as CloudKit. Devices that share `cloud`
 * and `accountId` sync with each other. Without an account it is unavailable.
 */
export function createFakeSyncStore({
  files,
  cloud = createFakeCloud(),
  accountId = null,
  isSupported = true,
}) {
  const listeners = new Set();
  const queuedFaults = {available: [], pull: [], push: []};
  let isAccountChecked = false;
  let assetCount = 0;

  function beginRequest(method) {
    const fault = queuedFaults[method].shift();
    if (!store.isOnline) {
      throw new SyncError('offline');
    }
    if (fault && !fault.isResponseLost) {
      throw new SyncError(fault.code, fault);
    }
    if (method !== 'available' && !isAccountChecked) {
      throw new SyncError('accountChanged');
    }
    return fault;
  }

  function getExistingZone() {
    const zone = cloud.getZone(store.accountId);
    if (!zone) {
      throw new SyncError('zoneDeleted');
    }
    return zone;
  }

  async function saveRecord(zone, {id, serverTag, assetPath, ...payload}) {
    if (
      getByteCount(payload) > cloud.maxRecordBytes ||
      (assetPath && !(await files.exists(assetPath)))
    ) {
      return {id, status: 'failed', code: 'rejected'};
    }
    const assetBase64 = assetPath && (await files.readBase64(assetPath));
    return zone.saveRecord(
      {id, serverTag, assetBase64, payload: JSON.stringify(payload)},
      cloud.quotaBytes,
    );
  }

  async function downloadRecord({id, serverTag, payload, assetBase64}) {
    const record = {...JSON.parse(payload), id, serverTag};
    if (assetBase64 !== undefined) {
      assetCount += 1;
      record.assetPath = `${getTransferDirectory(files)}/asset${assetCount}`;
      await files.makeDirectory(getTransferDirectory(files));
      await files.writeBase64(record.assetPath, assetBase64);
    }
    return record;
  }

  const store = {
    isSupported,
    cloud,
    accountId,
    isOnline: true,

    async available() {
      if (store.accountId !== null) {
        beginRequest('available');
        isAccountChecked = true;
      }
      return store.accountId;
    },

    async pull(since) {
      beginRequest('pull');
      const zone =
        since === null ? cloud.openZone(store.accountId) : getExistingZone();
      const {changes, cursor, hasMore} = zone.listChanges(
        since,
        cloud.pageSize,
      );
      const records = [];
      for (const change of changes) {
        records.push(await downloadRecord(change));
      }
      return {
        records,
        cursor,
        hasMore,
        zoneId: since === null ? zone.zoneId : null,
      };
    },

    async push(records) {
      const fault = beginRequest('push');
      const zone = getExistingZone();
      if (
        records.length > cloud.maxBatchRecords ||
        getByteCount(records) > cloud.maxBatchBytes
      ) {
        throw new SyncError('limitExceeded');
      }
      if (new Set(records.map(record => record.id)).size < records.length) {
        throw new SyncError('rejected', {
          message: 'records contains an id twice',
        });
      }
      const results = [];
      for (const record of records) {
        results.push(await saveRecord(zone, record));
      }
      if (fault) {
        throw new SyncError('offline');
      }
      return results;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Signs in to another account, or out with null. */
    setAccount(newAccountId) {
      store.accountId = newAccountId;
      isAccountChecked = false;
      listeners.forEach(listener => listener());
    },

    /** Fails the next call of `method`: with `{code, retryAfterMs?}`, or a push with `{isResponseLost: true}`. */
    queueFault(method, fault) {
      queuedFaults[method].push(fault);
    },

    clearFaults() {
      Object.values(queuedFaults).forEach(faults => faults.splice(0));
    },
  };
  return store;
}
