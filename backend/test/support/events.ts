import type { Nudge } from '@millwright/domain';

/** The nudges of an open event stream, until it ends. */
export async function* nudgesOf(response: Response): AsyncGenerator<Nudge, undefined> {
  let unread = '';
  for await (const text of response.body!.pipeThrough(new TextDecoderStream())) {
    const frames = (unread + text).split('\n\n');
    unread = frames.pop()!;
    for (const frame of frames)
      if (frame.startsWith('event: nudge')) yield JSON.parse(frame.slice(frame.indexOf('{')));
  }
}
