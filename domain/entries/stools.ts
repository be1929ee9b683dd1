import { STOOLS } from '../records/event';

type Stool = (typeof STOOLS)[number];

const OPPOSITE: Partial<Record<Stool, Stool>> = { normal: 'loose', loose: 'normal' };

/** Mucus and blood go with anything. A stool is not both normal and loose. */
export const toggleStool = (stools: Stool[], tapped: Stool): Stool[] =>
  STOOLS.filter((one) => (one === tapped ? !stools.includes(one) : stools.includes(one) && one !== OPPOSITE[tapped]));
