import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { test as base, type BrowserContext, expect } from '@playwright/test';

import { startStandIn } from '../../backend/test/support/stand-in';
import { emailOf, password } from '../../domain/test/support/plant';
import { quietChromium } from '../../scripts/chromium';
import { fakeCameraFlags, filmBarcode } from './camera';
import { Phone } from './phone';

export { expect, Phone };
export { signingPin } from './phone';
export { photoFile } from './photo';

export const webRoot = resolve(process.env.WEB_ROOT ?? 'dist/web');

const sizes = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };

interface PhoneOptions {
  path?: string;
  size?: keyof typeof sizes | { width: number; height: number };
  signing?: 'fingerprint' | 'pin' | 'none';
  /** The device's text size, where 2 is 200%. */
  fontScale?: number;
  /** Another server than the test's own. */
  url?: string;
}

interface Fixtures {
  server: Awaited<ReturnType<typeof startStandIn>>;
  /** A new device, at the sign-in screen. */
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** A new device, signed in through the real screens. */
  phone: (userId: string, options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures, { cameraFile: string }>({
  cameraFile: [
    async ({ browserName }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), `millwright-${browserName}-camera-`));
      await provide(join(folder, 'camera.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions, cameraFile }, provide) =>
      provide({ ...launchOptions, args: [...quietChromium, ...fakeCameraFlags(cameraFile)] }),
    { scope: 'worker' },
  ],

  server: async ({ cameraFile }, provide) => {
    filmBarcode(cameraFile);
    const server = await startStandIn({ webRoot });
    await provide(server);
    await server.close();
  },

  newPhone: async ({ browser, server, cameraFile }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(
      async ({ path = '/', size = 'phone', signing = 'fingerprint', fontScale, url = server.url } = {}) => {
        const viewport = typeof size === 'string' ? sizes[size] : size;
        const context = await browser.newContext({
          baseURL: url,
          viewport,
          hasTouch: true,
          locale: 'en-GB',
          timezoneId: 'Europe/London',
        });
        contexts.push(context);
        context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
        context.on('request', (request) => {
          const { protocol, hostname } = new URL(request.url());
          const outside = protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);
          if (outside) faults.push(`Outside request: ${request.url()}`);
        });

        const phone = new Phone(await context.newPage(), cameraFile);
        if (signing === 'fingerprint') await phone.fitFingerprintReader();
        if (fontScale) await phone.setFontScale(fontScale);
        await phone.goto(path);
        return phone;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  phone: ({ newPhone }, provide) =>
    provide(async (userId, options = {}) => {
      const phone = await newPhone(options);
      await phone.signIn(emailOf(userId), password);
      await phone.answerSigningOffer(options.signing ?? 'fingerprint');
      return phone;
    }),
});
