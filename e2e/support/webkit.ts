// WebKitGTK, which shares its engine with Safari. It needs a display, and makes no calls of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http';
import { DriverService } from 'selenium-webdriver/remote';

import { freePort } from './server';

/** A fixture: a blank page, under Selenium. */
export async function webkitPage({}, use) {
  const display = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], { stdio: ['ignore', 'pipe', 'ignore'] });
  const [number] = await once(display.stdout, 'data');
  const port = await freePort();
  const service = new DriverService('WebKitWebDriver', {
    port,
    loopback: true,
    args: [`--port=${port}`],
    env: { ...process.env, DISPLAY: `:${String(number).trim()}`, GDK_BACKEND: 'x11' },
  });
  try {
    const driver = WebDriver.createSession(new Executor(new HttpClient(await service.start())), {});
    await driver.manage().setTimeouts({ script: 60_000 });
    await use(driver);
    await driver.quit();
  } finally {
    await service.kill();
    display.kill();
  }
}
