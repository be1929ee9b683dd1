import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { stop } from './run.mjs';

// Debian keeps PostgreSQL's server programs off the PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findProgram(name) {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [
    ...process.env.PATH.split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin')),
  ];
  return folders.map((folder) => path.join(folder, name)).find((file) => existsSync(file));
}

/** Each program's Debian package, and the setting that makes it unnecessary. */
const PROGRAMS = {
  chromium: { debian: 'chromium', setting: 'CHROMIUM' },
  'firefox-esr': { debian: 'firefox-esr', setting: 'FIREFOX' },
  WebKitWebDriver: { debian: 'webkit2gtk-driver' },
  Xvfb: { debian: 'xvfb' },
  pdftotext: { debian: 'poppler-utils' },
  tesseract: { debian: 'tesseract-ocr' },
  initdb: { debian: 'postgresql', setting: 'TEST_DATABASE_URL' },
};

/** Ends the process, saying what to install, unless all of these programs are at hand. */
export function requirePrograms(names) {
  const missing = names.filter((name) => !process.env[PROGRAMS[name].setting] && !findProgram(name));
  if (missing.length === 0) return;
  const lines = missing.map((name) => {
    const { debian, setting } = PROGRAMS[name];
    return `  ${name}: install ${debian}${setting ? `, or set ${setting}` : ''}`;
  });
  const packages = missing.map((name) => PROGRAMS[name].debian).join(' ');
  stop(`These programs are missing:\n${lines.join('\n')}\nOn Debian: sudo apt-get install ${packages}`);
}
