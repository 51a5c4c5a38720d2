import { expect, type Page } from '@playwright/test';

import { JobScreen } from './job-screen';
import type { Phone } from './phone';

/** The screens from Complete onwards: confirm, review, done, and the history that they make. */
export class CompletionScreens {
  constructor(readonly page: Page) {}

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  part(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async expectScreen(name: string) {
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  async sign(button = 'Sign and complete') {
    await this.button(button).click();
    await this.expectScreen('Job complete');
  }

  async expectReceived() {
    await expect(this.part('delivery-steps')).toContainText('Received');
  }

  /** Fills in the open sheet that asks why, and presses its button. */
  async giveReason(reason: string, button: string) {
    await this.field('Reason').fill(reason);
    await this.button(button).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }
}

/** From the job screen to the review, with a typed tag. */
export async function reviewJob(phone: Phone, { tag = 'TAG-PUMP' } = {}) {
  const screens = new CompletionScreens(phone.page);
  await new JobScreen(phone.page).complete();
  await phone.typeTag(tag);
  await screens.expectScreen('Review and sign');
  return screens;
}

export async function completeJob(phone: Phone, options?: { tag?: string }) {
  const screens = await reviewJob(phone, options);
  await screens.sign();
  return screens;
}
