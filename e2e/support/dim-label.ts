import { writeFileSync } from 'node:fs';

import bwipjs from 'bwip-js';

const [width, height] = [640, 480];
const [wall, label, ink] = [235, 125, 40];

/** Writes a camera video of a UPC-A label in the shade, against a bright wall. */
export function filmDimLabel(file: string, text: string) {
  const [{ sbs }] = bwipjs.raw({ bcid: 'upca', text }) as [{ sbs: number[] }];
  const row = Buffer.alloc(width, wall).fill(label, 140, 500);
  let left = 178;
  sbs.forEach((modules, index) => row.fill(index % 2 ? label : ink, left, (left += modules * 3)));
  const light = Buffer.alloc(width * height, wall).fill(row, 160 * width, 320 * width);
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, light, Buffer.alloc((width * height) / 2, 128)]));
}
