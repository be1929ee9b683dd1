/**
 * Answers Escape, unless a second dialog lies on top or the key went down in one of the browser's own pickers. It
 * acts when the key comes up, as a modal does, so that one press cannot both open and close a question.
 */
export function onDismissKey(dismiss: () => void): () => void {
  const listening = new AbortController();
  let pressed = false;
  const listen = (type: 'keydown' | 'keyup', react: () => void) =>
    document.addEventListener(type, (event) => event.key === 'Escape' && !event.isComposing && react(), {
      capture: true,
      signal: listening.signal,
    });

  listen('keydown', () => (pressed = document.querySelectorAll('[aria-modal="true"]').length === 1));
  listen('keyup', () => {
    // Later, or the question that this opens would hear the same key.
    if (pressed) setTimeout(dismiss);
    pressed = false;
  });
  return () => listening.abort();
}
