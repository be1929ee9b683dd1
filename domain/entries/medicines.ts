import { fold } from '../fold';
import type { Medicine } from '../records/child';
import type { EventOf } from '../records/event';
import { distinct } from './foods';

export type Dose = EventOf<'medicine'>;

/** A medicine that the profile lists or the diary has. */
export interface KnownMedicine {
  name: string;
  /** The user's own words from before, where they do not disagree. */
  dose?: string;
  /** The profile's lines of this name: a pen at home and a pen at school are two. */
  listed: Medicine[];
  last?: Dose;
}

const LOGGED_OFFERED = 4;

/** Accents aside too: it is safer to point out a dose that was spelt differently than to miss it. */
export const sameMedicine = (one: string, other: string): boolean => fold(one) === fold(other);

/** The profile's medicines in its order, then the others of `lastDoses` (newest first). */
export function knownMedicines(profile: Medicine[], lastDoses: Dose[]): KnownMedicine[] {
  const names = distinct([...profile.map(({ name }) => name), ...lastDoses.map(({ medicine }) => medicine)], fold);
  return names.map((name) => {
    const listed = profile.filter((one) => sameMedicine(one.name, name));
    const last = lastDoses.find(({ medicine }) => sameMedicine(medicine, name));
    const [dose, rival] = new Set(listed.length > 0 ? listed.flatMap((one) => one.dose || []) : [last?.dose]);
    return { name, dose: rival ? undefined : dose, listed, last };
  });
}

export const findMedicine = (known: KnownMedicine[], name = ''): KnownMedicine | undefined =>
  known.find((one) => sameMedicine(one.name, name));

const firstFew = (known: KnownMedicine[]) => [
  ...known.filter(({ listed }) => listed.length > 0),
  ...known.filter(({ listed }) => listed.length === 0).slice(0, LOGGED_OFFERED),
];

/** What a form lists. Those that it opened with keep their places, so that none moves under a thumb when a dose syncs. */
export const offeredMedicines = (known: KnownMedicine[], atOpening: KnownMedicine[]): KnownMedicine[] => [
  ...new Set([...firstFew(atOpening).flatMap(({ name }) => findMedicine(known, name) ?? []), ...firstFew(known)]),
];

export type Named = Partial<Pick<Dose, 'medicine' | 'dose'>>;

/** Changes the medicine. A dose that came with the old one never stays behind under the new name. */
export function renamed(current: Named, medicine: string, known: KnownMedicine[]): Named {
  const old = findMedicine(known, current.medicine);
  const leftBehind = old && old.dose === current.dose && !sameMedicine(old.name, medicine);
  return { medicine, dose: leftBehind ? undefined : current.dose };
}

/** Takes a listed medicine with its dose. Only a dose that was typed before any medicine was named is kept. */
export function picked(current: Named, { name, dose }: KnownMedicine): Named {
  const keeps = current.dose && (!current.medicine?.trim() || sameMedicine(current.medicine, name));
  return { medicine: name, dose: keeps ? current.dose : dose };
}
