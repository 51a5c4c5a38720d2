// Draws the icons in this folder: `node frontend/assets/draw.mjs [path to Chromium]`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const green = '#00FF88';

/** A hex nut with a tick, centred on the origin, with a radius of 100. */
function mark(color) {
  const corners = [0, 1, 2, 3, 4, 5].map((corner) => {
    const angle = (corner * Math.PI) / 3;
    return `${90 * Math.sin(angle)},${90 * Math.cos(angle)}`;
  });
  return `
    <mask id="bore">
      <rect x="-100" y="-100" width="200" height="200" fill="white" />
      <circle r="56" />
    </mask>
    <g stroke="${color}" stroke-linejoin="round" stroke-linecap="round">
      <polygon points="${corners.join(' ')}" fill="${color}" stroke-width="20" mask="url(#bore)" />
      <path d="M-25 2 L-8 20 L26 -18" fill="none" stroke-width="16" />
    </g>`;
}

const glow = (color, corner) => `radial-gradient(circle at ${corner}, ${color}, transparent 60%)`;
const ground = `${glow('#00c8dc40', '100% 0')}, ${glow('#821edc48', '0 100%')}, #07070F`;

/** `fill` is the share of the image that the mark spans. Android may crop an icon to its middle 61%. */
const images = [
  { file: 'icon.png', size: 1024, fill: 0.68, color: green, background: ground },
  { file: 'mark.png', size: 1024, fill: 0.48, color: green },
  { file: 'favicon.png', size: 96, fill: 0.86, color: green, background: '#07070F', radius: 20 },
  { file: 'notification.png', size: 96, fill: 0.92, color: 'white' },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { file, size, fill, color, background = 'none', radius = 0 } of images) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const half = 100 / fill;
  await page.setContent(`
    <svg viewBox="${-half} ${-half} ${2 * half} ${2 * half}"
         style="position: fixed; inset: 0; background: ${background}; border-radius: ${radius}px">
      ${mark(color)}
    </svg>`);
  await page.screenshot({ path: fileURLToPath(new URL(file, import.meta.url)), omitBackground: true });
}
await browser.close();
