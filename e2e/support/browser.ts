import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium (apt-get install chromium), or set CHROMIUM to its path.');
  return found;
}

export const launchOptions = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

/** A phone in Britain: metric, with a 24-hour clock. A test overrides any of it with `test.use`. */
export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };
