// Before each run, has Metro's own set-up compile the classes for both phones, as an export does.
const { copyFileSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const metroConfig = require('../metro.config');

module.exports = async () => {
  const { transformer } = await metroConfig();
  // Any start of Metro empties its own copies.
  const folder = (process.env.COMPILED_STYLES = mkdtempSync(path.join(tmpdir(), 'diary-styles-')));
  process.on('exit', () => rmSync(folder, { recursive: true }));

  async function compile(platform) {
    await transformer.getTransformOptions([], { platform, dev: false });
    const file = `${platform}.js`;
    copyFileSync(path.join(transformer.cssInterop_outputDirectory, file), path.join(folder, file));
  }
  await Promise.all(['ios', 'android'].map(compile));
};
