import type * as phone from './connectivity';

function listen(target: EventTarget, events: string[], listener: () => void): () => void {
  events.forEach((event) => target.addEventListener(event, listener));
  return () => events.forEach((event) => target.removeEventListener(event, listener));
}

export const onLinkChange: typeof phone.onLinkChange = (listener) =>
  listen(window, ['online', 'offline'], () => listener(navigator.onLine));

export const onForegroundChange: typeof phone.onForegroundChange = (listener) =>
  listen(document, ['visibilitychange'], () => listener(!document.hidden));
