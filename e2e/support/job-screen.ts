import { expect, type Page } from '@playwright/test';

/** The job screen, and the sections that the direct history form shares with it. */
export class JobScreen {
  constructor(readonly page: Page) {}

  get hero() {
    return this.page.getByTestId('job-hero').filter({ visible: true });
  }

  get timer() {
    return this.page.getByTestId('job-timer').filter({ visible: true });
  }

  get downtime() {
    return this.page.getByTestId('job-downtime').filter({ visible: true });
  }

  get time() {
    return this.page.getByTestId('work-time').filter({ visible: true });
  }

  get parts() {
    return this.page.getByTestId('work-parts').filter({ visible: true });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  task(text: string) {
    return this.page.getByRole('checkbox', { name: text });
  }

  async openFromList(number: string) {
    await this.page.getByRole('button', { name: number }).click();
    await expect(this.page.getByRole('heading', { name: number })).toBeVisible();
  }

  async start() {
    await this.timer.click();
    await expect(this.timer).toContainText('Running');
  }

  async tick(text: string) {
    await this.task(text).click();
    await expect(this.task(text)).toBeChecked();
  }

  /** Presses the open sheet's button, and waits for it to take what was entered. */
  async saveSheet(name: string) {
    await this.sheet.getByRole('button', { name, exact: true }).click();
    await expect(this.sheet).toBeHidden();
  }

  async addTask(text: string) {
    await this.button('Add task').click();
    await this.field('Task').fill(text);
    await this.saveSheet('Add task');
  }

  async addMinutes(minutes: 15 | 30 | 60) {
    await this.button(`Add ${minutes} minutes`).click();
  }

  async setDowntime(minutes: number) {
    await this.downtime.click();
    await this.sheet.getByRole('radio', { name: 'Other' }).click();
    await this.field('Downtime in minutes').fill(String(minutes));
    await this.saveSheet('Save downtime');
  }

  /** Leaves the part's sheet open, with the quantity typed. */
  async choosePart(name: string, qty: string | number) {
    await this.button('Add part').click();
    await this.sheet.getByRole('searchbox').fill(name);
    await this.sheet.getByRole('button', { name }).click();
    await this.field('Quantity').fill(String(qty));
  }

  async issuePart(name: string, qty: string | number) {
    await this.choosePart(name, qty);
    await this.saveSheet('Issue');
  }

  async useSuggestion(name: string) {
    await this.page.getByRole('button', { name: `Issue 1 ${name}` }).click();
  }

  async complete() {
    await this.button('Complete').click();
  }
}
