import { join } from 'node:path';

import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

import { filmBarcode } from './camera';

export const signingPin = '4711';

const smallestTarget = 48;

/** One person's device. Only its hardware is faked: the camera, the fingerprint reader and the radio. */
export class Phone {
  private reader?: { devtools: CDPSession; authenticatorId: string };

  constructor(
    readonly page: Page,
    private readonly cameraFile: string,
  ) {}

  async fitFingerprintReader() {
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('WebAuthn.enable');
    const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    this.reader = { devtools, authenticatorId };
  }

  /** Changes the browser's own font size setting. Call it before the app loads. */
  async setFontScale(scale: number) {
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  }

  async refuseFingerprint(refuse = true) {
    const { devtools, authenticatorId } = this.reader!;
    await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: !refuse });
  }

  /** Fills in the sign-in screen, which must be showing. */
  async signIn(email: string, password: string) {
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in' }).click();
  }

  async answerSigningOffer(signing: 'fingerprint' | 'pin' | 'none') {
    const { page } = this;
    if (signing === 'pin') {
      await page.getByLabel('Signing PIN', { exact: true }).fill(signingPin);
      await page.getByLabel('Repeat PIN').fill(signingPin);
    }
    const name = { fingerprint: 'Use fingerprint', pin: 'Save PIN', none: 'Not now' }[signing];
    await page.getByRole('button', { name }).click();
    await page.waitForURL((url) => url.pathname !== '/sign-in');
  }

  async goto(path: string) {
    await this.page.goto(path);
  }

  /** Changes the address as the browser's history buttons do, without starting the app again. */
  async visit(path: string) {
    await this.page.evaluate((address) => {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  /** Drags a finger up the screen, from the middle of `from`. */
  async swipeUp(from: Locator, distance: number) {
    const box = (await from.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const devtools = await this.page.context().newCDPSession(this.page);
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let moved = 10; moved <= distance; moved += 10)
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y - moved }],
      });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Call it before the camera opens. */
  showBarcode(text?: string) {
    filmBarcode(this.cameraFile, text);
  }

  async typeTag(text: string) {
    const field = this.page.getByRole('textbox', { name: 'Tag code' });
    const enterCode = this.page.getByRole('button', { name: 'Enter code' });
    await field.or(enterCode).first().waitFor();
    if (!(await field.isVisible())) await enterCode.click();
    await field.fill(text);
    await this.page.getByRole('button', { name: 'Submit' }).click();
  }

  /** Going offline first waits until the app has stored itself, as it does soon after sign-in. */
  async airplaneMode(on = true) {
    if (on)
      await this.page.locator('html[data-offline-ready]').waitFor({ state: 'attached', timeout: 60_000 });
    // Chromium's own switch now and then lets a request through just after a page has loaded.
    const context = this.page.context();
    if (on) await context.route('**/api/**', (route) => route.abort('internetdisconnected'));
    else await context.unroute('**/api/**');
    await context.setOffline(on);
  }

  async restart() {
    await this.page.reload();
  }

  /** Waits until the stored queue is empty. */
  async synced() {
    await expect.poll(() => this.queuedKeys(), { timeout: 30_000 }).toEqual([]);
  }

  private queuedKeys() {
    return this.page.evaluate(async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const keys = [];
      for (const { name } of await indexedDB.databases()) {
        const database = await result(indexedDB.open(name!));
        for (const store of database.objectStoreNames) {
          keys.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
        }
        database.close();
      }
      return keys.map(String).filter((key) => /\bqueue\b/.test(key));
    });
  }

  async expectAccessible() {
    // Loading axe takes longer than running it, so it is loaded once for each start of the app.
    if (!(await this.page.evaluate(() => 'axe' in window))) await this.page.evaluate(axe.source);
    const violations = await this.page.evaluate(async () => {
      const results = await (window as unknown as { axe: typeof axe }).axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        resultTypes: ['violations'],
      });
      return results.violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
    });
    expect(violations).toEqual([]);

    const controls =
      'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const tooSmall = await this.page
      .locator(controls)
      .filter({ visible: true })
      .evaluateAll(
        (elements, least) =>
          elements
            .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
            .map((element) => ({ element, box: element.getBoundingClientRect() }))
            .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < least)
            .map(
              ({ element, box }) =>
                `${element.ariaLabel ?? element.textContent}: ${box.width} × ${box.height}`,
            ),
        smallestTarget,
      );
    expect(tooSmall).toEqual([]);
  }

  /** Fails on anything that sticks out of the window's sides, other than inside a row that scrolls sideways. */
  async expectNoOverflow() {
    const stickingOut = await this.page.evaluate(() => {
      const scrollsSideways = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return [...document.querySelectorAll('[dir=auto], [role], input, textarea')]
        .filter((element) => {
          const { left, right, width } = element.getBoundingClientRect();
          return width > 0 && (left < -1 || right > innerWidth + 1);
        })
        .filter((element) => !element.closest('[aria-hidden=true], [inert]') && !scrollsSideways(element))
        .map((element) => element.outerHTML.slice(0, 200));
    });
    expect(stickingOut).toEqual([]);
  }

  async screenshot(name: string) {
    const folder = process.env.SCREENSHOTS;
    if (folder) await this.page.screenshot({ path: join(folder, `${name}.png`) });
  }
}
