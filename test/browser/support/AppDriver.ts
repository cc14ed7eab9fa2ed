import type { Locator, Page } from '@playwright/test';
import type { PreviewHandle } from '../../../dev/browser/previewHandle';
import type { PreviewOptions } from '../../../dev/browser/previewOptions';
import { formatLocalTime } from '../../support/time';

const DEFAULT_NOW = '2027-01-07T08:00:00+08:00';

/** Uses the preview as a person would, by role and visible name. */
export class AppDriver {
  readonly page: Page;
  /** `window.preview`, callable from the test process. */
  readonly preview: PreviewHandle;
  private readonly baseUrl: string;

  constructor(page: Page, baseUrl: string) {
    this.page = page;
    this.baseUrl = baseUrl;
    this.preview = new Proxy({} as PreviewHandle, {
      get: (_, method: string) => (argument: unknown) =>
        page.evaluate(
          ([name, value]) => window.preview[name](value),
          [method, argument],
        ),
    });
  }

  /** Opens a link. The clock stands at 08:00 on 2027-01-07 unless `options.now` is given. */
  async openLink(link: string, options: Partial<PreviewOptions> = {}) {
    const url = new URL(link, this.baseUrl);
    const query = { now: DEFAULT_NOW, panel: 'off', ...options };
    for (const [name, value] of Object.entries(query)) {
      url.searchParams.set(name, value);
    }
    await this.page.goto(url.href);
    await this.waitUntilLoaded();
  }

  /** Kills the app and opens it again. The clock and the options carry over. */
  async restartApp() {
    await this.preview.pending();
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  /** Imports a backup with the given lists and settings. */
  loadBackup(contents: object) {
    return this.preview.load(
      JSON.stringify({ app: 'cungui', version: 1, ...contents }),
    );
  }

  async readBackup() {
    return JSON.parse(await this.preview.dump());
  }

  /** Exports, replaces the data with none, and imports the export. */
  async reimportBackup() {
    const backupText = await this.preview.dump();
    await this.loadBackup({});
    await this.preview.load(backupText);
  }

  /** The times of the pending reminders, as `YYYY-MM-DD HH:mm` in Shanghai. */
  async listPendingTimes() {
    const pending = await this.preview.pending();
    return pending.map(({ fireAt }) => formatLocalTime(fireAt));
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** The stand-in for a notification, the share sheet or a system settings page. */
  getSystemBanner(): Locator {
    return this.page.getByRole('region', { name: 'System banner' });
  }

  /** Presses the notification that was delivered last, or one of its buttons. */
  async pressNotification(name: string | RegExp) {
    await this.getSystemBanner().locator(this.getButton(name)).click();
    await this.preview.pending();
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  pressDialogButton(name: string) {
    return this.page.getByRole('dialog').locator(this.getButton(name)).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  chooseOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  toggleSwitch(name: string) {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  fillField(name: string, text: string) {
    return this.getField(name).fill(text);
  }

  /** Sets the picker named `label` to a `YYYY-MM-DD` date or an `HH:mm` time. */
  async pickValue(label: string, value: string) {
    await this.pressButton(new RegExp(`^${label}(:|$)`));
    const dialog = this.page.getByRole('dialog');
    await dialog.locator('input').fill(value);
    await dialog.getByRole('button').last().click();
  }

  async swipeHorizontally(target: Locator, distance: number) {
    await target.hover();
    const box = await target.boundingBox();
    const x = box.x + box.width / 2;
    const y = box.y + box.height / 2;
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 10 });
    await this.page.mouse.up();
  }

  private async waitUntilLoaded() {
    await this.page.waitForFunction(() => 'preview' in window);
    await this.preview.pending();
  }
}
