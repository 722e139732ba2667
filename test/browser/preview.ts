import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { ROOT, startWorld } from '../support/index.js';

const PREVIEW = join(ROOT, 'app/dist');

/** One phone-sized tab, used the way a person uses it: by what is on the screen. */
class PreviewPhone {
  constructor(readonly page: Page) {}

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  sees(text) {
    return this.text(text).waitFor();
  }

  stopsSeeing(text) {
    return this.text(text).waitFor({ state: 'hidden' });
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tap(name) {
    // A tab in the background draws one frame a second, which makes every tap slow.
    await this.page.bringToFront();
    await this.clearNotifications();
    await this.button(name).click();
  }

  type(label, text) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  option(name) {
    return this.page.getByRole('radio', { name: new RegExp(`^${name}`) });
  }

  notification(title) {
    return this.page.getByRole('log').getByRole('button', { name: new RegExp(`^${title}`) });
  }

  /** Waits for a screen reader to be told this. */
  hears(text) {
    return this.page.getByRole('status').filter({ hasText: text }).waitFor({ state: 'attached' });
  }

  /** Clears the notifications, which lie over the top bar. */
  async clearNotifications() {
    const dismissOne = buttons => {
      buttons[0]?.click();
      return buttons.length > 0;
    };
    while (await this.button('Dismiss').evaluateAll(dismissOne));
  }
}

/** A stand-in that serves the app's web export, and one browser whose tabs are the phones. */
export async function startPreview(options = {}) {
  if (!existsSync(PREVIEW)) throw new Error('Run "npm run export:web -w app" first.');
  const world = await startWorld({ previewDir: PREVIEW });
  const executablePath = execFileSync('sh', ['-c', 'command -v chromium']).toString().trim();
  const browser = await chromium.launch({ executablePath });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const crashes = [];
  context.on('weberror', crash => crashes.push(crash.error()));
  onTestFinished(async () => {
    await browser.close();
    expect(crashes).toEqual([]);
  });

  /** Opens the app, signed in and registered for pushes if a person is given. */
  async function open(person?) {
    const page = await context.newPage();
    await Promise.all([
      person && page.waitForResponse('**/api/devices/current'),
      page.goto(person ? `${world.url}/?phone=${person.name}#token=${person.token}` : world.url),
    ]);
    return new PreviewPhone(page);
  }

  return { world, context, open };
}
