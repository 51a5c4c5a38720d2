import { renameSync, writeFileSync } from 'node:fs';

import bwipjs from 'bwip-js';

const width = 640;
const height = 480;

/** Writes the video that Chromium plays as its camera: a QR code, or a blank wall. */
export function filmBarcode(file: string, text?: string) {
  const light = Buffer.alloc(width * height, 220);
  if (text !== undefined) {
    const [{ pixs, pixx }] = bwipjs.raw({ bcid: 'qrcode', text }) as [{ pixs: number[]; pixx: number }];
    const scale = Math.floor(220 / pixx);
    const left = Math.floor((width - pixx * scale) / 2);
    const top = Math.floor((height - pixx * scale) / 2);
    pixs.forEach((dark, index) => {
      for (let row = 0; dark && row < scale; row++) {
        const start = (top + Math.floor(index / pixx) * scale + row) * width + left + (index % pixx) * scale;
        light.fill(20, start, start + scale);
      }
    });
  }
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  // Renamed into place, so that a camera that is open keeps a whole file.
  writeFileSync(`${file}.next`, Buffer.concat([header, light, Buffer.alloc((width * height) / 2, 128)]));
  renameSync(`${file}.next`, file);
}

export const fakeCameraFlags = (file: string) => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];
