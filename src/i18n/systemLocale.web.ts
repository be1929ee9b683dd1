import type { systemLocale as onPhones } from './systemLocale';

let known: ReturnType<typeof onPhones> | undefined;

/** Asking a browser is slow, so one answer serves all the rows of a render. */
export const systemLocale: typeof onPhones = () => {
  if (known) return known;
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? null;
  queueMicrotask(() => (known = undefined));
  return (known = { regionCode, measurementSystem: null, timeZone, uses24hourClock: !hour12 });
};
