import type { FilePath } from '@/src/services';
import type { FileStore } from '@/testing/fakes/fakeFileStorage';

const DATABASE_NAME = 'otklik-fake-device';
const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns a store whose files survive a page reload. */
export async function openIndexedDbFileStore(): Promise<FileStore> {
  const database = await openDatabase();

  function runTransaction<Result>(
    mode: IDBTransactionMode,
    sendRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode);
      const request = sendRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: (path) => runTransaction('readonly', (store) => store.get(path)),
    set: (path, file) => runTransaction('readwrite', (store) => store.put(file, path)),
    delete: (path) => runTransaction('readwrite', (store) => store.delete(path)),
    keys: () => runTransaction('readonly', (store) => store.getAllKeys()) as Promise<FilePath[]>,
  };
}
