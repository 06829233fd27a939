/** SQLite in a worker, stored in the browser's origin private file system. */
export async function openDatabase() {
  const worker = new Worker('/sqlite_worker.js', {type: 'module'});
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.onmessage = ({data: {requestId, result, errorMessage}}) => {
    const {resolve, reject} = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (errorMessage) {
      reject(new Error(errorMessage));
    } else {
      resolve(result);
    }
  };
  worker.onerror = () =>
    pendingRequests.forEach(({reject}) =>
      reject(new Error('sqlite_worker.js failed to load')),
    );

  function sendRequest(operation, sql, params) {
    return new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, {resolve, reject});
      worker.postMessage({requestId, operation, sql, params});
    });
  }

  return {
    execAsync: sql => sendRequest('exec', sql),
    runAsync: (sql, params) => sendRequest('run', sql, params),
    getAllAsync: (sql, params) => sendRequest('getAll', sql, params),
    getFirstAsync: (sql, params) => sendRequest('getFirst', sql, params),
    closeAsync: () => sendRequest('close').finally(() => worker.terminate()),
  };
}
