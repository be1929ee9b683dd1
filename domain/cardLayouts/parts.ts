// What the three layouts have in common.
import { INKS } from '../paper';
import type { CardContact } from '../records/card';
import { fitsIn, naturalWidth } from './measure';
import { fill, padding, row, stack, words, type Box, type BoxStyle, type Drawing, type Shape } from './shapes';

const POINTS_PER_MM = 72 / 25.4;

/** A credit card, 85.6 × 54 mm. */
export const CARD = { width: 85.6 * POINTS_PER_MM, height: 54 * POINTS_PER_MM } as const;

export const label = (text: string, size: number, color: string = INKS.grey) =>
  words(text.toUpperCase(), size, { bold: true, color, tracking: size * 0.05 });

export const smallPrint = (text: string) => words(text, 9, { color: INKS.grey });

/** An exclamation mark in a ring: an outline, so that it needs no background and no symbol font. */
const alertMark = (side: number) =>
  stack(
    {
      width: side,
      minHeight: side,
      borderWidth: side / 9,
      borderRadius: side / 2,
      borderColor: INKS.red,
      alignItems: 'center',
      justifyContent: 'center',
    },
    words('!', side * 0.6, { bold: true, color: INKS.red }),
  );

export const alertHeading = (text: string, size: number) =>
  row(
    { gap: size * 0.45, alignItems: 'center' },
    alertMark(Math.max(15, size * 1.45)),
    fill(label(text, size, INKS.red)),
  );

export const allergenTags = (allergens: string[], size: number, ground: string = INKS.tint) =>
  row(
    { flexWrap: 'wrap', gap: size * 0.28 },
    ...allergens.map((allergen) =>
      stack(
        {
          ...padding(size * 0.16, size * 0.42),
          maxWidth: '100%',
          borderWidth: size < 14 ? 1 : 1.5,
          borderRadius: size * 0.36,
          borderColor: INKS.red,
          backgroundColor: ground,
        },
        words(allergen, size, { bold: true }),
      ),
    ),
  );

/** A short name stays on one line, so that "Sweet potato" never shows a line that starts with "potato". */
const unbroken = (name: string) => (name.length <= 20 ? name.replaceAll(' ', '\u00a0') : name);

/** The tightest way to name them all. A bullet, since a typed allergen can hold a comma. */
export const allergenRun = (allergens: string[], size: number) =>
  words(allergens.map(unbroken).join('\u00a0• '), size, { bold: true });

/** The number stands beside the name where it leaves the name half of `width`, and under it elsewhere. */
export function contactLine({ name, relationship, phone }: CardContact, size: number, width: number): Shape {
  const who = words(relationship ? `(${relationship})` : '', size, { lead: name });
  const number = words(phone, size * 1.1, { bold: true });
  return naturalWidth(number) <= width * 0.55
    ? row({ gap: 8, alignItems: 'baseline' }, fill(who), number)
    : stack({}, who, number);
}

export const ruled = (style: BoxStyle, ...children: Parameters<typeof fill>) =>
  stack({ borderTopWidth: 0.75, borderColor: INKS.rule, ...style }, ...children);

const IMAGE_MARGIN = 6;

const cardHeightAt = (width: number) => (width * CARD.height) / CARD.width;

/** A card's outline on a white ground, at least a credit card's shape. */
function cardImage(face: Shape, width: number): Drawing {
  const outline = stack({ flexGrow: 1, borderWidth: 2.5, borderRadius: 12, borderColor: INKS.red }, face);
  const ground = { ...padding(IMAGE_MARGIN), minHeight: cardHeightAt(width) };
  return { width, shape: stack(ground, outline) };
}

/** The narrowest drawing, and so the largest type, that keeps a credit card's shape. At the widest it grows down. */
export function cardShaped(face: Shape, width: number, widest: number): Drawing {
  const drawing = cardImage(face, width);
  const keepsShape = fitsIn(drawing.shape, { width, height: cardHeightAt(width) });
  return keepsShape || width >= widest ? drawing : cardShaped(face, width + 10, widest);
}

/** The inside of a card, with its foot held to the bottom edge. */
export const face = (inset: number, body: Shape, foot: Shape): Box =>
  stack({ ...padding(inset * 0.8, inset), flexGrow: 1, gap: inset * 0.4, justifyContent: 'space-between' }, body, foot);
