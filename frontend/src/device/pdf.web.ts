import type { SharePdf } from './pdf';

const FRAME_ID = 'print-frame';

/** expo-print would print the app itself, so the page is printed from a hidden frame that runs no scripts. */
export const sharePdf: SharePdf = async ({ html, title }) => {
  // The previous frame stays until now, because some browsers return from print() before they have read it.
  document.getElementById(FRAME_ID)?.remove();

  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame.style, {
    position: 'fixed',
    width: '0',
    height: '0',
    border: '0',
    visibility: 'hidden',
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  if (!frame.contentWindow) throw new Error('The browser refused to prepare the page');
  frame.contentWindow.print();
};
