import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The path in `setting`, or else the first of `names` on the PATH. */
export function findBrowser(setting, names) {
  const onPath = names.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = process.env[setting] || onPath.find(existsSync);
  if (!found) throw new Error(`Install ${names[0]} (apt-get install ${names[0]}), or set ${setting} to its path.`);
  return found;
}

export const launchOptions = {
  executablePath: findBrowser('CHROMIUM', ['chromium', 'chromium-browser', 'google-chrome']),
  // No name but localhost resolves, so Chromium's own services are never called.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

/** A phone in Britain: metric, with a 24-hour clock. A test overrides any of it with `test.use`. */
export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };
