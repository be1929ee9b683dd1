/** More than a browser's own bars take when they slide in. */
const LEAST_KEYBOARD = 140;

/** A tap takes the focus from a field before it lands, and nothing may move under it meanwhile. */
const TAP_MS = 500;

const inAField = () => Boolean(document.activeElement?.matches('input, textarea'));

/**
 * No browser tells of its keyboard. Chrome and Firefox shrink the page, as `interactive-widget` asks. Safari shrinks
 * only the visual viewport and slides that over the page, so the app is fitted to it here.
 */
export function watchKeyboard(report: (room: number | undefined) => void): void {
  const viewport = window.visualViewport;
  const root = document.getElementById('root');
  if (!viewport || !root) return;
  let whole = { width: 0, height: 0 };
  let open = false;

  /** What the page's height would be without a keyboard, as far as its earlier sizes tell. */
  function knownHeight(width: number): number {
    if (width === whole.width) return whole.height;
    // A phone that is turned with its keyboard up loses in height about what it gains in width.
    return open ? whole.height + whole.width - width : 0;
  }

  const measure = () => {
    const { clientWidth, clientHeight } = document.documentElement;
    // Pinching shrinks the visual viewport too, and must go on magnifying.
    const room = Math.round(viewport.height * viewport.scale);
    const covered = clientHeight - room > 1;
    root.style.height = covered ? `${room}px` : '';
    root.style.top = covered && viewport.scale < 1.01 ? `${viewport.offsetTop}px` : '';

    whole = { width: clientWidth, height: Math.max(clientHeight, knownHeight(clientWidth)) };
    open = inAField() && whole.height - room > LEAST_KEYBOARD;
    report(open ? room : undefined);
  };

  measure();
  viewport.addEventListener('resize', () => {
    // With no field in use it is the window that has changed, as in a split screen.
    if (!inAField()) whole.height = 0;
    measure();
  });
  viewport.addEventListener('scroll', measure);
  let timer: ReturnType<typeof setTimeout>;
  for (const change of ['focusin', 'focusout']) {
    document.addEventListener(change, () => {
      clearTimeout(timer);
      timer = setTimeout(measure, TAP_MS);
    });
  }
}
