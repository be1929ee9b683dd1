import { spellingKey } from '../fold';
import type { Child } from '../records/child';
import type { EventOf } from '../records/event';
import { milksOf, totalMl, type Milk } from '../records/eventParts';
import { minuteOf } from '../time/picking';
import { distinct } from './foods';

type Bottle = EventOf<'bottle'>;
export type Product = Omit<Milk, 'volumeMl'>;

const PRODUCTS_OFFERED = 5;

const formulaOf = (child: Child): Product => ({
  productId: child.formulaProductId,
  productName: child.formulaName,
  isFormula: true,
});

const hasName = ({ productId, productName }: Product) => Boolean(productId || productName);

export const productKey = ({ productId, productName }: Partial<Product>): string =>
  productName ? spellingKey(productName) : (productId ?? '');

/** Whether the profile was given its formula after this bottle. A bottle's time has no seconds, and its saving has. */
function predatesFormula({ startAt, updatedAt }: Bottle, { formulaChangedAt }: Child): boolean {
  if (!formulaChangedAt) return false;
  return Date.parse(startAt) < minuteOf(Date.parse(formulaChangedAt)) || updatedAt < formulaChangedAt;
}

/** What the next bottle holds: the milks of the last one that was not empty, with the profile's formula if that is newer. */
export function nextMilks(child: Child, last: Bottle): Milk[] {
  const milks = milksOf(last).filter(({ volumeMl }) => volumeMl > 0);
  const formula = formulaOf(child);
  if (!hasName(formula) || !predatesFormula(last, child)) return milks;
  const renewed = milks.map((milk) => (milk.isFormula ? { ...milk, ...formula } : milk));
  return renewed.every(({ isFormula }) => isFormula) ? [{ ...formula, volumeMl: totalMl(milks) }] : renewed;
}

/** A new bottle's fields. `recent` is the profile's bottles that were not empty, newest first. */
export const nextBottle = (child: Child, [last]: Bottle[]): Partial<Bottle> =>
  last ? milkFields(nextMilks(child, last)) : formulaOf(child);

export const secondMilkFields = (milk?: Partial<Milk>) => ({
  secondProductId: milk?.productId,
  secondProductName: milk?.productName,
  secondVolumeMl: milk?.volumeMl,
  secondIsFormula: milk?.isFormula,
});

const milkFields = ([first, second]: Milk[]) => ({ ...first, ...(second && secondMilkFields(second)) });

/** The profile's formula, then what its bottles held, the latest first. */
export function recentProducts(child: Child, recent: Bottle[]): Product[] {
  const products = [formulaOf(child), ...recent.flatMap(milksOf)].filter(({ productName }) => productName);
  return distinct(products, productKey)
    .slice(0, PRODUCTS_OFFERED)
    .map(({ productId, productName, isFormula }) => ({ productId, productName, isFormula }));
}

/** The profile as an edit leaves it, with the time of a change to its formula. */
export const withFormulaChange = (from: Child, to: Child, now: number): Child =>
  productKey(formulaOf(from)) === productKey(formulaOf(to))
    ? to
    : { ...to, formulaChangedAt: new Date(now).toISOString() };
