/** More than a browser's own bars take when they slide in. */
const LEAST_KEYBOARD = 140;

/** A tap takes the focus from a field before it lands, and nothing may move under it meanwhile. */
const TAP_MS = 500;

/**
 * No browser tells of its keyboard. Chrome and Firefox shrink the page, as `interactive-widget` asks. Safari shrinks
 * only the visual viewport and slides that over the page, so the app is fitted to it here.
 */
export function watchKeyboard(report: (room: number | undefined) => void): void {
  const viewport = window.visualViewport;
  const root = document.getElementById('root');
  if (!viewport || !root) return;
  let whole = { width: 0, height: 0 };

  const measure = () => {
    const { clientWidth, clientHeight } = document.documentElement;
    // Pinching shrinks the visual viewport too, and must go on magnifying.
    const room = Math.round(viewport.height * viewport.scale);
    const covered = clientHeight - room > 1;
    root.style.height = covered ? `${room}px` : '';
    root.style.top = covered && viewport.scale < 1.01 ? `${viewport.offsetTop}px` : '';

    whole = { width: clientWidth, height: Math.max(clientHeight, whole.width === clientWidth ? whole.height : 0) };
    const typing = document.activeElement?.matches('input, textarea');
    report(typing && whole.height - room > LEAST_KEYBOARD ? room : undefined);
  };

  measure();
  viewport.addEventListener('resize', measure);
  viewport.addEventListener('scroll', measure);
  let timer: ReturnType<typeof setTimeout>;
  for (const change of ['focusin', 'focusout']) {
    document.addEventListener(change, () => {
      clearTimeout(timer);
      timer = setTimeout(measure, TAP_MS);
    });
  }
}
