// Draws the icon, splash and web icons. Run `npx tsx scripts/draw-icons.ts` after a change, and commit the pictures.
import { chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/browser';
import { palette } from '../src/theme/tokens';

const tabs = [palette.bottle, palette.meal, palette.sleep].map(
  (colour, index) => `<rect x="62" y="${19 + index * 21}" width="22" height="17" rx="5" fill="${colour}"/>`,
);

/** A diary with index tabs and a shield on its cover, in a square of 100. */
const mark = `${tabs.join('')}
  <rect x="16" y="9" width="60" height="82" rx="10" fill="${palette.action}"/>
  <path d="M26 9v82" stroke="${palette.muted}" stroke-width="2"/>
  <path d="M51 29l16 6v14c0 10-6.5 18-16 22c-9.5-4-16-12-16-22V35z" fill="${palette.screen}"
    stroke="${palette.screen}" stroke-width="3" stroke-linejoin="round"/>
  <path d="M51 59l-8-8a5.2 5.2 0 1 1 8-6.5a5.2 5.2 0 1 1 8 6.5z" fill="${palette.symptom}"/>`;

/** `share` is how much of the picture the mark takes: Android and browsers crop an icon to a circle. */
const PICTURES = [
  { path: 'assets/icon.png', size: 1024, share: 0.74, ground: palette.screen },
  { path: 'assets/adaptive-icon.png', size: 1024, share: 0.56, ground: 'none' },
  { path: 'assets/splash.png', size: 640, share: 0.9, ground: 'none' },
  { path: 'public/icon-192.png', size: 192, share: 0.86, ground: palette.screen },
  { path: 'public/icon-512.png', size: 512, share: 0.72, ground: palette.screen },
];

async function drawAll() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, size, share, ground } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      <rect width="100" height="100" fill="${ground}"/>
      <g transform="translate(50 50) scale(${share}) translate(-50 -50)">${mark}</g></svg>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
