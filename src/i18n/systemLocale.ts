import { getCalendars, getLocales } from 'expo-localization';

export function systemLocale() {
  const { regionCode, measurementSystem } = getLocales()[0];
  const { timeZone, uses24hourClock } = getCalendars()[0];
  return { regionCode, measurementSystem, timeZone, uses24hourClock };
}
