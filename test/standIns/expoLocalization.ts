/** The phone's region settings. A test changes them by assigning to this. */
export const phoneRegion = {
  regionCode: 'GB',
  measurementSystem: 'metric',
  timeZone: 'Europe/London',
  uses24hourClock: true,
};

export const getLocales = () => [phoneRegion];
export const getCalendars = () => [phoneRegion];
