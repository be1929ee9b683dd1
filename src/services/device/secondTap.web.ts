import { useEffect } from 'react';

import type { Rect } from './rect';
import { FUMBLE_MS, secondTapZone } from './secondTapZone';

/** What appears late, as on a slow phone, is still shielded this long. */
const LEAST_MS = 250;

let endWatch = () => {};

/** An element, and not a dropped event, so that a script that drives the app can see it and wait. */
function shield({ left, top, right, bottom }: Rect, duration: number): void {
  const cover = document.body.appendChild(document.createElement('div'));
  cover.dataset.secondTapShield = '';
  cover.style.cssText = `position:fixed;z-index:2147483647;left:${left}px;top:${top}px;width:${right - left}px;height:${bottom - top}px`;
  // The focus stays where it is.
  cover.onmousedown = (event) => event.preventDefault();
  // Unlike a timer, an animation ends even where a script has stopped the page's clock.
  cover.animate(null, duration).onfinish = () => cover.remove();
}

function watch({ target, detail, clientX, clientY }: MouseEvent): void {
  const control = target instanceof Element && target.closest('button, input, textarea, [tabindex]');
  // A press by keyboard has no click count.
  if (!control || detail === 0) return;
  endWatch();
  const zone = secondTapZone(control.getBoundingClientRect(), clientX, clientY);
  const label = control.ariaLabel;
  const until = performance.now() + FUMBLE_MS;
  // A finger that only brushed a control is given its click, from a point outside it.
  const x = Math.min(Math.max(clientX, zone.left + 1), zone.right - 1);
  const y = Math.min(Math.max(clientY, zone.top + 1), zone.bottom - 1);

  const check = () => {
    if (control.ariaLabel === label && control.contains(document.elementFromPoint(x, y))) return;
    endWatch();
    shield(zone, Math.max(LEAST_MS, until - performance.now()));
  };

  const changes = new MutationObserver(check);
  const timer = setTimeout(() => endWatch(), FUMBLE_MS);
  changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  document.addEventListener('scroll', check, true);
  endWatch = () => {
    clearTimeout(timer);
    changes.disconnect();
    document.removeEventListener('scroll', check, true);
  };
}

export const takesPress = () => true;

/** Shields the spot of a tap for a moment, once what was under the finger has changed or gone. */
export function useSecondTapGuard() {
  useEffect(() => {
    document.addEventListener('click', watch, true);
    return () => document.removeEventListener('click', watch, true);
  }, []);
  return {};
}
