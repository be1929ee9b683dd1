import { expect } from '@playwright/test';

/** Runs in the page. Safari leaves the page as it is, and slides a shorter visual viewport over it to the field. */
function coverAsSafari(keyboard) {
  const height = innerHeight - keyboard;
  const offsetTop = Math.max(0, Math.min(keyboard, document.activeElement.getBoundingClientRect().bottom - height));
  for (const [name, value] of Object.entries({ height, offsetTop })) {
    if (keyboard) Object.defineProperty(visualViewport, name, { value, configurable: true });
    else delete visualViewport[name];
  }
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Runs in the page. Gives how a control is out of sight, once it has stopped moving. */
async function obstacle(control, insets) {
  const place = () => JSON.stringify(control.getBoundingClientRect());
  for (let before, still = 0; still < 3; before = place(), await new Promise(requestAnimationFrame)) {
    still = before === place() ? still + 1 : 0;
  }
  const { top, bottom, left, right } = control.getBoundingClientRect();
  const { offsetTop, height, width } = visualViewport;
  if (top < offsetTop + insets.top - 1) return 'above the screen, or under the status bar';
  if (bottom > offsetTop + height - insets.bottom + 1) return 'under the keyboard or the home bar';
  if (left < insets.left || right > width - insets.right) return 'under the notch';
  const shows = (y) => control.contains(document.elementFromPoint((left + right) / 2, y));
  return [top + 2, (top + bottom) / 2, bottom - 2].every(shows) ? 'none' : 'covered or cut off';
}

const devTools = new WeakMap();

/** Gives the page a phone's size and safe areas, and a keyboard that opens as its browser's does. */
export async function asPhone(page, { width, height, keyboard, browser, ...edges }) {
  const insets = { top: 0, bottom: 0, left: 0, right: 0, ...edges };
  await page.setViewportSize({ width, height });
  if (!devTools.has(page)) devTools.set(page, await page.context().newCDPSession(page));
  await devTools.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });

  let covered = 0;
  async function cover(taken) {
    covered = taken;
    if (browser === 'Safari') await page.evaluate(coverAsSafari, taken);
    else await page.setViewportSize({ width, height: height - taken });
  }

  return {
    openKeyboard: () => cover(keyboard),
    closeKeyboard: () => cover(0),
    async expectInSight(control, name) {
      const clear = { ...insets, bottom: covered ? 0 : insets.bottom };
      await expect.poll(() => control.evaluate(obstacle, clear), { message: name, intervals: [0] }).toBe('none');
    },
  };
}
