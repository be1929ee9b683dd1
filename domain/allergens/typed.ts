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

/** Typed text on one line, with single spaces. */
export const tidied = (text: string): string => text.replace(/[\s\u200b]+/g, ' ').trim();

const SEPARATORS = ',;\n\r\t，；、،';
const OPENERS = '([{（';
const CLOSERS = ')]}）';
const LIST_MARK = /^(?:[-–•*]\s|•|\d{1,2}[.)]\s)/;

function splitOutsideBrackets(text: string): string[] {
  const pieces = [''];
  let depth = 0;
  for (const character of text) {
    if (OPENERS.includes(character)) depth += 1;
    if (CLOSERS.includes(character)) depth = Math.max(0, depth - 1);
    if (depth === 0 && SEPARATORS.includes(character)) pieces.push('');
    else pieces[pieces.length - 1] += character;
  }
  return pieces;
}

/** The allergens in typed or pasted text: the catalogue's label where a whole piece names one, else the piece as typed. */
export const typedAllergens = (text: string): string[] =>
  uniqueAllergens(
    splitOutsideBrackets(text)
      .map((piece) => tidied(piece).replace(LIST_MARK, '').trim())
      .filter((piece) => nameKey(piece) !== '')
      .map((piece) => findAllergen(piece) ?? piece),
  );
