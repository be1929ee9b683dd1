// WebKitGTK cannot open the diary, so a card is drawn there apart from the app. Chromium reads the pixels back.
import { test as base, expect } from '@playwright/test';
import { buildSync } from 'esbuild';

import { usual } from '../test/cardSamples';
import { pagePicture, readPicture } from './support/cardFiles';
import { expectPhotoIn, sidewaysPhoto } from './support/photo';
import { webkitPage } from './support/webkit';

const test = base.extend({ webkit: webkitPage });

// A browser each, since WebKit draws a picture that it has drawn before.
for (const kind of ['png', 'pdf']) {
  test(`the first ${kind} that WebKit makes of a card holds its photo and its words`, async ({ page, webkit }) => {
    const { outputFiles } = buildSync({
      entryPoints: ['e2e/support/drawCard.ts'],
      bundle: true,
      write: false,
      globalName: 'app',
    });
    const photo = (await sidewaysPhoto(page, { width: 800, height: 600 })).buffer.toString('base64');
    const script = `${outputFiles[0].text}; return app.drawCard(...arguments);`;
    const file = Buffer.from(await webkit.executeScript(script, kind, usual(), photo), 'base64');

    const picture = kind === 'png' ? file : pagePicture(file, 1, 200, { colour: true });
    expect(readPicture(picture).join(' ')).toMatch(/swollen lips.*red pouch.*medical document/);
    await expectPhotoIn(page, picture);
  });
}
