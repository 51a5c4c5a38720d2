import { ApiError, type Failure } from './failure';
import { loadSchemas, type Schemas } from './load-schemas';

export interface Connection {
  /** Ends in /api. */
  serverUrl: string;
  token?: string;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Call {
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Makes it a POST. */
  body?: FormData | object;
  /** A status besides 2xx whose body is the answer. */
  alsoAccepts?: number;
  deadlineMs?: number;
  signal?: AbortSignal;
}

const usualDeadlineMs = 20_000;

function addressOf(serverUrl: string, { path, query = {} }: Call): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${serverUrl}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

function requestOf(token: string | undefined, { body }: Call, signal: AbortSignal): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (!body) return { headers, signal };
  if (body instanceof FormData) return { method: 'POST', headers, signal, body };
  headers['content-type'] = 'application/json';
  return { method: 'POST', headers, signal, body: JSON.stringify(body) };
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function failureOf(response: Response): Promise<Failure> {
  const { status } = response;
  if (status >= 500) return { kind: 'serverError', status };
  const problem = (await loadSchemas()).errorResponse.safeParse(parseJson(await response.text())).data?.error;
  // A portal's own 401 must not sign anyone out.
  if (!problem) return { kind: 'notOurServer', status };
  return status === 401 ? { kind: 'unauthorized', problem } : { kind: 'rejected', status, problem };
}

/**
 * Makes one request and reads its answer, all within a deadline that `read` may restart.
 * Whatever goes wrong on the way is an `ApiError`.
 */
export async function exchange<T>(
  { serverUrl, token, fetch: send = fetch }: Connection,
  call: Call,
  read: (response: Response, restartDeadline: () => void) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let deadline: ReturnType<typeof setTimeout> | undefined;
  const restartDeadline = (): void => {
    clearTimeout(deadline);
    deadline = setTimeout(abort, call.deadlineMs ?? usualDeadlineMs);
  };

  if (call.signal?.aborted) throw new ApiError({ kind: 'unreachable' });
  call.signal?.addEventListener('abort', abort);
  restartDeadline();
  try {
    const response = await send(addressOf(serverUrl, call), requestOf(token, call, controller.signal));
    if (!response.ok && response.status !== call.alsoAccepts) throw new ApiError(await failureOf(response));
    return await read(response, restartDeadline);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // Platforms throw different errors for an abort, so only the signal tells.
    const timedOut = controller.signal.aborted && !call.signal?.aborted;
    throw new ApiError({ kind: timedOut ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(deadline);
    call.signal?.removeEventListener('abort', abort);
  }
}

export const notOurServer = ({ status }: Pick<Response, 'status'>): ApiError =>
  new ApiError({ kind: 'notOurServer', status });

interface Shape<T> {
  safeParse(value: unknown): { data?: T };
}

/** An answer counts only in the shape that our server gives it, so a captive portal's 200 is a failure. */
export function askFor<T>(
  connection: Connection,
  call: Call,
  shapeOf: (schemas: Schemas) => Shape<T>,
): Promise<T> {
  return exchange(connection, call, async (response) => {
    const { data } = shapeOf(await loadSchemas()).safeParse(parseJson(await response.text()));
    if (data === undefined) throw notOurServer(response);
    return data;
  });
}
