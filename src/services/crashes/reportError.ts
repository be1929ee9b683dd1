let reporter: Promise<(error: unknown, source: string) => void> | undefined;

/** Loads Sentry, which then also reports unhandled errors. */
export function startCrashReports(): void {
  // Tested in place, so that a build with no DSN leaves Sentry out altogether.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter ??= import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => () => undefined);
  }
}

/** Reports an error that the app caught. `source` is a fixed word, such as `sync`, and never diary text. */
export function reportError(error: unknown, source: string): void {
  startCrashReports();
  void reporter?.then((report) => report(error, source));
}
