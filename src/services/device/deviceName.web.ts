import { t } from '../../i18n/i18n';

// Each browser and system also claims to be some of those after it.
const BROWSERS = {
  Edge: /Edg(A|iOS)?\//,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /AppleWebKit\//,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Chromebook: /CrOS/,
  Mac: /Macintosh/,
  Windows: /Windows/,
  Linux: /Linux/,
};

const firstOf = (signs: Record<string, RegExp>) =>
  Object.entries(signs).find(([, sign]) => sign.test(navigator.userAgent))?.[0];

export function deviceName(): string | undefined {
  const [browser, claimed] = [firstOf(BROWSERS), firstOf(SYSTEMS)];
  // An iPad claims to be a Mac.
  const system = claimed === 'Mac' && navigator.maxTouchPoints > 1 ? 'iPad' : claimed;
  return browser && system ? t('devices:browser', { browser, system }) : (browser ?? system);
}
