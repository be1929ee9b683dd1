// The browser's PDF maker on a long table, apart from the app.
import { buildSync } from 'esbuild';

import { pagePicture, pagesOf, readPicture } from './support/cardFiles';
import { expect, test } from '@playwright/test';

test('a table breaks between rows under its heading, and a row taller than a page between lines', async ({ page }) => {
  const { outputFiles } = buildSync({
    entryPoints: ['src/services/device/print.web.ts'],
    bundle: true,
    write: false,
    globalName: 'printer',
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  const numbers = Array.from({ length: 120 }, (_, index) => `Entry ${1000 + index}`);
  const cells = [...numbers.slice(0, 60), numbers.slice(60).join('<br>')];
  const rows = cells.map((cell) => `<tr><td>${cell}</td></tr>`).join('');
  const markup = `<h1>Report</h1><table><thead><tr><th>Heading</th></tr></thead><tbody>${rows}</tbody></table>`;
  const source = { title: 'Table', paper: 'a4', css: 'td { font-size: 14pt }', body: { markup } };

  const pdf = Buffer.from(await page.evaluate((document) => window.printer.renderPdf(document), source));

  const pages = pagesOf(pdf).map((_, index) => readPicture(pagePicture(pdf, index + 1)));
  expect(pages.map(([first]) => first).slice(0, 3)).toEqual(['Report', 'Heading', 'Heading']);
  expect(pages).toHaveLength(4);
  expect(pages.flat().filter((line) => line.startsWith('Entry'))).toEqual(numbers);
});
