import {
  type AssetWorkQuery,
  type AssetWorkResponse,
  type HistoriesQuery,
  type HistoriesResponse,
  type HistoryDetail,
  limits,
  type LoginResponse,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@millwright/domain';
import { followEvents, type StreamListener } from './event-stream';
import { askFor, type Connection, exchange, notOurServer } from './http';

/** The server's routes. Each rejects with an `ApiError`. */
export interface Api {
  health(): Promise<unknown>;
  logIn(email: string, password: string): Promise<LoginResponse>;
  logOut(): Promise<void>;
  push(request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  pull(cursor: string | undefined, signal?: AbortSignal): Promise<PullResponse>;
  listen(listener: StreamListener, signal: AbortSignal): Promise<void>;
  upload(storageKey: string, file: Blob, signal?: AbortSignal): Promise<void>;
  download(storageKey: string): Promise<{ bytes: Uint8Array; mime: string }>;
  assetWork(assetId: string, query: AssetWorkQuery, signal?: AbortSignal): Promise<AssetWorkResponse>;
  histories(query: HistoriesQuery, signal?: AbortSignal): Promise<HistoriesResponse>;
  history(id: string, signal?: AbortSignal): Promise<HistoryDetail>;
}

const pullDeadlineMs = 60_000;
const slowestBytesPerMs = 30;
const transferDeadlineMs = (bytes: number): number => 30_000 + bytes / slowestBytesPerMs;

export function createApi(connection: Connection): Api {
  return {
    health: () => askFor(connection, { path: '/health', deadlineMs: 8000 }, (all) => all.healthResponse),

    logIn: (email, password) =>
      askFor(connection, { path: '/auth/login', body: { email, password } }, (all) => all.loginResponse),

    logOut: () => exchange(connection, { path: '/auth/logout', body: {} }, async () => undefined),

    async push(body, signal) {
      const call = { path: '/sync', body, alsoAccepts: 409, signal };
      const answer = await askFor(connection, call, (all) => all.pushResponse);
      const answersEach = body.changes.every(({ id }, index) => answer.results[index]?.id === id);
      if (!answersEach) throw notOurServer({ status: 200 });
      return answer;
    },

    async pull(cursor, signal) {
      const call = { path: '/sync', query: { cursor }, deadlineMs: pullDeadlineMs, signal };
      return (await askFor(connection, call, (all) => all.pullEnvelope)) as PullResponse;
    },

    listen: (listener, signal) => followEvents(connection, listener, signal),

    async upload(storageKey, file, signal) {
      const body = new FormData();
      body.append('id', storageKey);
      body.append('file', file);
      const call = { path: '/attachments', body, deadlineMs: transferDeadlineMs(file.size), signal };
      await askFor(connection, call, (all) => all.uploadResponse);
    },

    download(storageKey) {
      const path = `/attachments/${encodeURIComponent(storageKey)}`;
      const call = { path, deadlineMs: transferDeadlineMs(limits.attachmentBytes) };
      return exchange(connection, call, async (response) => {
        // Our server names every file that it sends. A portal's page must not be cached as the photo.
        if (!response.headers.has('content-disposition')) throw notOurServer(response);
        const mime = response.headers.get('content-type') ?? 'application/octet-stream';
        return { bytes: new Uint8Array(await response.arrayBuffer()), mime };
      });
    },

    assetWork(assetId, query, signal) {
      const path = `/assets/${encodeURIComponent(assetId)}/work`;
      return askFor(connection, { path, query, signal }, (all) => all.assetWorkResponse);
    },

    histories: (query, signal) =>
      askFor(connection, { path: '/histories', query, signal }, (all) => all.historiesResponse),

    history: (id, signal) =>
      askFor(
        connection,
        { path: `/histories/${encodeURIComponent(id)}`, signal },
        (all) => all.historyDetail,
      ),
  };
}
