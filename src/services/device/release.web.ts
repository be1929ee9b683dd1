// A release never replaces a running page, which could hold typed input and still needs its own lazy chunks.

export async function startWaitingRelease(): Promise<void> {
  const waiting = (await navigator.serviceWorker?.getRegistration())?.waiting;
  if (!waiting) return;
  const untouched = new AbortController();
  for (const touch of ['pointerdown', 'keydown']) addEventListener(touch, () => untouched.abort(), true);
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal: untouched.signal });
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

export async function watchReleases(onDownloaded: () => void): Promise<void> {
  // Metro's development server has no service worker, and neither has Firefox's private window.
  const registration = __DEV__ ? undefined : await navigator.serviceWorker?.register('/sw.js');
  if (!registration) return;

  const announce = () => void (registration.waiting && registration.active && onDownloaded());
  const follow = () => registration.installing?.addEventListener('statechange', announce);
  registration.addEventListener('updatefound', follow);
  follow();

  // Browsers look for a release only when a page loads, and this one can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

export const askToKeepStorage = async () => navigator.storage.persist();
