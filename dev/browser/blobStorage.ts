const STORE_NAME = 'blobs';

interface BlobRecord {
  key: string;
  bytes: Uint8Array;
}

/** Byte arrays by key, kept in IndexedDB across reloads. */
export interface BlobStorage {
  /** The contents at the time of opening. */
  initialBlobs: Map<string, Uint8Array>;
  /** Deletes `key` when `bytes` is undefined. */
  saveBlob: (key: string, bytes: Uint8Array | undefined) => void;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`IndexedDB failed: ${request.error?.message}`));
  });
}

export async function openBlobStorage(name: string, shouldClear: boolean): Promise<BlobStorage> {
  const openRequest = indexedDB.open(name);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
  const connection = await waitForResult(openRequest);

  function openStore(): IDBObjectStore {
    return connection.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }

  if (shouldClear) await waitForResult(openStore().clear());
  const records = await waitForResult(openStore().getAll() as IDBRequest<BlobRecord[]>);
  return {
    initialBlobs: new Map(records.map(({ key, bytes }) => [key, bytes])),
    saveBlob(key, bytes) {
      const store = openStore();
      if (bytes) store.put({ key, bytes });
      else store.delete(key);
      // A reload aborts a transaction that is still waiting for its automatic commit.
      store.transaction.commit();
    },
  };
}
