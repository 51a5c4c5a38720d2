import { promisifyRequest, type UseStore } from 'idb-keyval';

const STORE = 'entries';

/** An idb-keyval store whose writes are on disk when they resolve; by default browsers only promise to try. */
export function durableStore(database: string): UseStore {
  let connection: Promise<IDBDatabase> | undefined;

  async function connect(): Promise<IDBDatabase> {
    const request = indexedDB.open(database);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    const opened = await promisifyRequest(request);
    // Safari closes idle connections, and any browser does when the site's data is cleared.
    opened.onclose = () => (connection = undefined);
    return opened;
  }

  return async (mode, operate) => {
    connection ??= connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    const transaction = (await connection).transaction(STORE, mode, { durability: 'strict' });
    return operate(transaction.objectStore(STORE));
  };
}

export function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
