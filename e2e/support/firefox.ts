// Firefox as Debian ships it. Playwright drives only a build of its own, so Puppeteer drives this one.
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { launch } from 'puppeteer-core';

import { findBrowser, PHONE } from './browser';

/** A fixture: Puppeteer's `page` at phone size, and `downloaded('.pdf')`, which waits for such a file. */
export async function firefoxPhone({}, use, testInfo) {
  const folder = testInfo.outputPath('downloads');
  mkdirSync(folder);
  const browser = await launch({
    browser: 'firefox',
    executablePath: findBrowser('FIREFOX', ['firefox-esr']),
    defaultViewport: PHONE.viewport,
    timeout: 60_000,
    extraPrefsFirefox: {
      // No name but localhost resolves, so Firefox's own services are never called.
      'network.dns.disabled': true,
      'network.proxy.type': 0,
      'browser.download.folderList': 2,
      'browser.download.dir': folder,
      'browser.download.alwaysOpenPanel': false,
      'pdfjs.disabled': true,
      // Puppeteer would press a control that is still sliding in.
      'ui.prefersReducedMotion': 1,
      'intl.accept_languages': PHONE.locale,
    },
  });

  async function downloaded(extension) {
    // The name is held by an empty file until the download is whole.
    const contents = () =>
      readdirSync(folder).flatMap((name) => (name.endsWith(extension) ? [readFileSync(join(folder, name))] : []))[0];
    await expect.poll(() => contents()?.length ?? 0, { timeout: 60_000 }).toBeGreaterThan(0);
    return contents();
  }

  const page = await browser.newPage();
  page.setDefaultTimeout(60_000);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await use({ page, downloaded });
  if (testInfo.status !== 'passed') await page.screenshot({ path: testInfo.outputPath('firefox.png') });
  await browser.close();
  expect(errors).toEqual([]);
}
