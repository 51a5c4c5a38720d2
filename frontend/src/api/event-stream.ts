import type { Nudge } from '@millwright/domain';
import { createParser } from 'eventsource-parser';
import { type Connection, exchange, notOurServer, parseJson } from './http';
import { loadSchemas } from './load-schemas';

export interface StreamListener {
  onOpen(): void;
  onNudge(nudge: Nudge): void;
}

/** More than two of the server's heartbeats. A connection can die without either end being told. */
const longestSilenceMs = 65_000;

/** Follows the server's events, and settles when the stream ends. */
export function followEvents(
  connection: Connection,
  listener: StreamListener,
  signal: AbortSignal,
): Promise<void> {
  const call = { path: '/events', deadlineMs: longestSilenceMs, signal };
  return exchange(connection, call, async (response, restartDeadline) => {
    const isStream = response.headers.get('content-type')?.startsWith('text/event-stream');
    if (!isStream || !response.body) throw notOurServer(response);

    const { nudgeEnvelope } = await loadSchemas();
    const parser = createParser({
      onEvent({ event, data }) {
        const nudge = event === 'nudge' ? nudgeEnvelope.safeParse(parseJson(data)).data : undefined;
        if (nudge) listener.onNudge(nudge as Nudge);
      },
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    listener.onOpen();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      restartDeadline();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  });
}
