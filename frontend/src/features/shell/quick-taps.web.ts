// After a finger lifts, a browser acts out a mouse before it clicks, which costs a slow phone two frames.
// A touch that is plainly a tap on a button is clicked at once. Every other is left to the browser.

const longestTapMs = 500;
/** A touch this soon after scrolling may only be stopping it. */
const scrollSettleMs = 200;

let tap: { button: HTMLElement; at: number } | undefined;
let scrolledAt = -Infinity;

function begin({ target, touches, timeStamp }: TouchEvent): void {
  const button = target instanceof Element ? target.closest('button') : null;
  // The browser's own tap also takes the focus from a field, which closes the keyboard.
  const typing = document.activeElement?.matches('input, textarea');
  const isPlain = touches.length === 1 && !typing && timeStamp - scrolledAt > scrollSettleMs;
  tap = button && isPlain ? { button, at: timeStamp } : undefined;
}

function end(event: TouchEvent): void {
  if (!tap || !event.cancelable || scrolledAt > tap.at || event.timeStamp - tap.at > longestTapMs) return;
  event.preventDefault();
  tap.button.click();
}

addEventListener('touchstart', begin, { passive: true });
addEventListener('touchmove', () => (tap = undefined), { passive: true });
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });
addEventListener('touchend', end);

export {};
