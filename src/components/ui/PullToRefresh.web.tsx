import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

import { palette } from '../../theme/tokens';
import Icon from './Icon';

/** The disc follows the finger at half its pace, and refreshes if it is let go this far down. */
const REFRESH_AT = 56;
const FURTHEST = 80;
const DISC = 40;

/** A finger that moves less than this is tapping. */
const SLOP = 8;

/** Follows touches that drag `scroller` down from its top. Gives a way to stop. */
function watchPulls(scroller: HTMLElement, onMove: (distance: number) => void, onRefresh: () => void) {
  let start: Touch | undefined;
  let distance = 0;
  let pulling = false;

  function reset() {
    [start, distance, pulling] = [undefined, 0, false];
    onMove(0);
  }

  function begin({ touches }: TouchEvent) {
    reset();
    if (touches.length === 1 && scroller.scrollTop <= 0) start = touches[0];
  }

  function move(event: TouchEvent) {
    const touch = event.touches[0];
    if (!start || !touch) return;
    const [down, across] = [touch.clientY - start.clientY, Math.abs(touch.clientX - start.clientX)];
    if (!pulling && Math.hypot(down, across) < SLOP) return;
    if (!pulling && down <= across) return reset();
    // Nothing scrolls during a pull, so the button under the finger must be told that it is not being pressed.
    if (!pulling) scroller.dispatchEvent(new Event('scroll'));
    pulling = true;
    // Or the browser would bounce the page, or reload it.
    if (event.cancelable) event.preventDefault();
    distance = Math.min(FURTHEST, Math.max(0, down / 2));
    onMove(distance);
  }

  function end() {
    if (distance >= REFRESH_AT) onRefresh();
    reset();
  }

  const stop = new AbortController();
  const { signal } = stop;
  scroller.addEventListener('touchstart', begin, { signal, passive: true });
  scroller.addEventListener('touchmove', move, { signal, passive: false });
  scroller.addEventListener('touchend', end, { signal });
  scroller.addEventListener('touchcancel', reset, { signal });
  return () => stop.abort();
}

/** React Native for Web's own draws nothing and hears no touch. The scroll view arrives as the child. */
export default function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller = (frame.current as unknown as HTMLElement).firstElementChild as HTMLElement;
    return watchPulls(scroller, setPulled, () => refresh());
  }, []);

  const distance = refreshing ? REFRESH_AT : pulled;
  return (
    <View ref={frame} className="flex-1 overflow-hidden">
      {children}
      {distance > 0 && (
        <View
          className="pointer-events-none absolute items-center justify-center self-center rounded-full bg-ink"
          style={{ width: DISC, height: DISC, top: distance - DISC }}
        >
          {refreshing ? (
            <ActivityIndicator aria-label={t('sync:running')} color={palette['on-action']} />
          ) : (
            <Icon name={distance >= REFRESH_AT ? 'refresh' : 'arrow-down'} tone="on-action" />
          )}
        </View>
      )}
    </View>
  );
}
