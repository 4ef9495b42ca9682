import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { RUNNING_APP_URL } from './environment';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findSmallTouchTargets,
} from './pageChecks';

const DEFAULT_OPTIONS = { date: '2027-01-10', locale: 'en-US', api: 'none' };
const LAUNCH_TIMEOUT_MS = 90_000;

/** One device that runs the dev entry in `page`. */
export class AppDriver {
  private readonly consoleErrors = [];
  private readonly allowedErrorPatterns = [];

  constructor(readonly page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  /** Launches the app at `path` with the options of dev/options.ts. Stored data is kept. */
  async open(options = {}, path = '/') {
    // Disconnects Fast Refresh, so that saving a file does not reload the page during a test.
    if (RUNNING_APP_URL) await this.page.routeWebSocket(/\/hot$/, () => {});
    const query = new URLSearchParams({ ...DEFAULT_OPTIONS, ...options });
    const separator = path.includes('?') ? '&' : '?';
    await this.page.goto(`${path}${separator}${query}`, { timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForLaunch();
  }

  async reload() {
    await this.waitForIdle();
    await this.page.reload({ timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForLaunch();
  }

  async pickDate(label, date) {
    await this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('[type=date]'))
      .fill(date);
  }

  /** Clicks `control` and answers the file chooser with a path or `{ name, mimeType, buffer }`. */
  async chooseFile(control, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(file);
  }

  /** Clicks `control` and resolves with what the app shares. */
  async captureShare(control) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  /** Waits until the DOM has not changed for 300 ms, so that animations have ended. */
  async waitForIdle() {
    await this.page.evaluate(
      () =>
        new Promise((resolve) => {
          let timer = setTimeout(resolve, 300);
          const observer = new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(resolve, 300);
          });
          observer.observe(document.body, { attributes: true, childList: true, subtree: true });
          // A spinner never stops changing.
          setTimeout(resolve, 3_000);
        }),
    );
  }

  /** Accepts console errors that the test provokes, such as a failed request while offline. */
  allowConsoleError(pattern) {
    this.allowedErrorPatterns.push(pattern);
  }

  listConsoleErrors() {
    return this.consoleErrors.filter(
      (message) => !this.allowedErrorPatterns.some((pattern) => pattern.test(message)),
    );
  }

  async listScreenProblems() {
    await this.waitForIdle();
    return [
      ...(await findHorizontalOverflow(this.page)),
      ...(await findSmallTouchTargets(this.page)),
      ...(await findAccessibilityViolations(this.page)),
    ];
  }

  /** Fails the test on horizontal overflow, a small touch target or a serious axe finding. */
  async checkScreen() {
    expect.soft(await this.listScreenProblems(), 'problems on the screen').toEqual([]);
  }

  private async waitForLaunch() {
    const content = this.page.getByRole('button').or(this.page.getByRole('tab'));
    await content.first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
