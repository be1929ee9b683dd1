import { splitList } from '../splitList';
import { findAllergen, nameKey, uniqueAllergens, type CatalogueAllergen } from './catalogue';

/** Words that people use for more than one thing. The app asks which is meant, and never guesses. */
const AMBIGUOUS = {
  nuts: { names: ['nut', 'nuts', 'all nuts'], meanings: [['Peanut'], ['Tree nuts'], ['Peanut', 'Tree nuts']] },
  shellfish: { names: ['shellfish'], meanings: [['Crustaceans'], ['Molluscs'], ['Crustaceans', 'Molluscs']] },
  seafood: {
    names: ['seafood'],
    meanings: [['Fish'], ['Crustaceans', 'Molluscs'], ['Fish', 'Crustaceans', 'Molluscs']],
  },
  lactose: { names: ['lactose'], meanings: [['Milk']] },
} satisfies Record<string, { names: string[]; meanings: CatalogueAllergen[][] }>;

export type Ambiguity = keyof typeof AMBIGUOUS;

export const ambiguityOf = (text: string): Ambiguity | undefined =>
  (Object.keys(AMBIGUOUS) as Ambiguity[]).find((word) =>
    AMBIGUOUS[word].names.some((name) => nameKey(name) === nameKey(text)),
  );

export const meaningsOf = (word: Ambiguity): CatalogueAllergen[][] => AMBIGUOUS[word].meanings;

const LIST_MARK = /^(?:[-–•*]\s|•|\d{1,2}[.)]\s)/;

/** The allergens in typed or pasted text: the catalogue's label where a whole piece names one, else the piece as typed. */
export const typedAllergens = (text: string): string[] =>
  uniqueAllergens(
    splitList(text)
      .map((piece) => piece.replace(LIST_MARK, '').trim())
      .filter((piece) => nameKey(piece) !== '')
      .map((piece) => findAllergen(piece) ?? piece),
  );
