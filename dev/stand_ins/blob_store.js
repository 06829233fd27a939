const DATABASE_NAME = 'ribbonleaf-files';
const STORE_NAME = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Blobs by path in IndexedDB. */
export async function openBlobStore() {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
  const database = await waitForRequest(openRequest);
  const getStore = mode =>
    database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  return {
    getAll: () => waitForRequest(getStore('readonly').getAll()),
    put: (path, blob) =>
      waitForRequest(getStore('readwrite').put({path, blob})),
    remove: path => waitForRequest(getStore('readwrite').delete(path)),
  };
}
