import {SyncError} from '../../src/utils/sync_error';

const getStoredBytes = stored =>
  stored ? stored.payload.length + (stored.assetBase64?.length ?? 0) : 0;

/** One CloudKit record zone: the latest version of each record, in the order of change. */
function createCloudZone(zoneId, createMap) {
  const records = createMap();
  // Maps a change number, from 1, to the id of its record, until a later change replaces it.
  const changeLog = createMap();
  let changeCount = 0;
  let cursorGeneration = 0;
  let usedBytes = 0;

  function parseCursor(cursor) {
    const [cursorZoneId, generation, changeNumber] = cursor.split('/');
    if (cursorZoneId !== zoneId || Number(generation) !== cursorGeneration) {
      throw new SyncError('cursorExpired');
    }
    return Number(changeNumber);
  }

  return {
    zoneId,
    records,

    expireCursors() {
      cursorGeneration += 1;
    },

    /** Saves `{id, payload, assetBase64}` if `serverTag` is still the tag of the stored version. */
    saveRecord({serverTag, ...record}, quotaBytes) {
      const {id} = record;
      const previous = records.get(id);
      if ((previous?.serverTag ?? null) !== serverTag) {
        return {id, status: previous ? 'conflict' : 'missing'};
      }
      const addedBytes = getStoredBytes(record) - getStoredBytes(previous);
      if (addedBytes > 0 && usedBytes + addedBytes > quotaBytes) {
        return {id, status: 'failed', code: 'quotaExceeded'};
      }
      usedBytes += addedBytes;
      if (previous) {
        changeLog.delete(previous.changeNumber);
      }
      changeCount += 1;
      const newTag = `${zoneId}-${changeCount}`;
      changeLog.set(changeCount, id);
      records.set(id, {
        ...record,
        changeNumber: changeCount,
        serverTag: newTag,
      });
      return {id, status: 'saved', serverTag: newTag};
    },

    /** Returns a page of changes. CloudKit promises no order, so each page is reversed. */
    listChanges(cursor, pageSize) {
      let changeNumber = cursor === null ? 0 : parseCursor(cursor);
      const changes = [];
      for (
        ;
        changeNumber < changeCount && changes.length < pageSize;
        changeNumber += 1
      ) {
        const stored = records.get(changeLog.get(changeNumber + 1));
        if (stored) {
          changes.unshift(stored);
        }
      }
      return {
        changes,
        cursor: `${zoneId}/${cursorGeneration}/${changeNumber}`,
        hasMore: changeNumber < changeCount,
      };
    },
  };
}

/**
 * The iCloud service that fake devices share. Tests can change its limits at any
 * time. `createMap` returns the key-value storage for the data of a zone.
 */
export function createFakeCloud({createMap = () => new Map(), ...limits} = {}) {
  const zonesByAccount = new Map();
  let zoneCount = 0;
  return {
    pageSize: 200,
    maxBatchRecords: 400,
    maxBatchBytes: 2 * 1024 * 1024,
    maxRecordBytes: 1024 * 1024,
    quotaBytes: Infinity,
    ...limits,
    getZone: accountId => zonesByAccount.get(accountId),
    deleteZone: accountId => zonesByAccount.delete(accountId),
    openZone(accountId) {
      if (!zonesByAccount.has(accountId)) {
        zoneCount += 1;
        zonesByAccount.set(
          accountId,
          createCloudZone(`zone${zoneCount}`, createMap),
        );
      }
      return zonesByAccount.get(accountId);
    },
  };
}
