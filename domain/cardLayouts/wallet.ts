import { INKS } from '../paper';
import type { CardContact } from '../records/card';
import { printedHeight, sheetOfCopies } from './copies';
import type { CardLayout, CardSubject } from './layout';
import { naturalWidth } from './measure';
import {
  alertHeading,
  allergenRun,
  allergenTags,
  CARD,
  cardShaped,
  contactLine,
  face,
  label,
  smallPrint,
} from './parts';
import { fill, row, stack, words, type Shape } from './shapes';

const INSET = 9;
const TEXT_WIDTH = 200;
const MOST_CONTACTS = 3;

/** What the back has room for. Medication is given whole or not at all, never cut within a dose. */
interface Details {
  medication: boolean;
  contacts: CardContact[];
}

const fitsCard = (side: Shape) => printedHeight(side, CARD.width) <= CARD.height;

function headline({ child, wording }: CardSubject, allergens: Shape): Shape {
  const name = (size: number) => words(child.name, size, { bold: true });
  const who = [17, 13].map(name).find((shape) => naturalWidth(shape) <= TEXT_WIDTH) ?? name(10);
  return stack(
    { gap: 3 },
    alertHeading(wording.say('heading'), 10),
    who,
    label(wording.say('allergicTo'), 9),
    allergens,
  );
}

/** From the largest to the tightest, which gives up the card's heading. */
function headlineChoices(subject: CardSubject): Shape[] {
  const { card, child, wording } = subject;
  const tags = [28, 22, 19, 16, 14, 12, 10].map((size) => allergenTags(card.allergens, size));
  const tight = [11, 10, 9].map((size) =>
    stack(
      {},
      words(child.name, size + 2, { bold: true }),
      label(wording.say('allergicTo'), 9, INKS.red),
      allergenRun(card.allergens, size),
    ),
  );
  return [...[...tags, allergenRun(card.allergens, 10)].map((allergens) => headline(subject, allergens)), ...tight];
}

/** The first contact comes before the medication, and the medication before further contacts. */
function detailChoices({ card }: CardSubject): Details[] {
  const most = Math.min(MOST_CONTACTS, card.contacts.length);
  const counts = Array.from({ length: Math.max(1, most) }, (_, index) => most - index);
  return [true, false].flatMap((medication) =>
    counts.map((count) => ({ medication, contacts: card.contacts.slice(0, count) })),
  );
}

function detailLines({ card, wording: { say } }: CardSubject, { medication, contacts }: Details, size: number): Shape {
  const group = (heading: string, ...lines: Shape[]) => stack({ gap: 1 }, label(heading, 9, INKS.red), ...lines);
  return stack(
    { gap: size * 0.45 },
    card.medication && group(say('medication'), words(medication ? card.medication : say('medicationElsewhere'), size)),
    contacts.length > 0 && group(say('contacts'), ...contacts.map((contact) => contactLine(contact, size, TEXT_WIDTH))),
  );
}

/** Says where the rest is, but never points to a plan that the full card lacks. */
function pointer({ card, wording }: CardSubject, { contacts }: Details): string {
  if (card.actionPlan) return wording.say('planElsewhere');
  const hasMore = card.reactions || card.allergenNotes.length > 0 || contacts.length < card.contacts.length;
  return hasMore ? wording.say('moreElsewhere') : '';
}

/** Name, allergens, medication and the first contacts. Null when the allergens alone are more than a card holds. */
export function walletLayout(subject: CardSubject): CardLayout | null {
  const { card, updatedOn, wording } = subject;
  const date = smallPrint(wording.say('updated', { date: wording.day(updatedOn) }));
  const top = headlineChoices(subject).find((choice) => fitsCard(face(INSET, choice, date)));
  if (!top) return null;
  const front = face(INSET, top, date);

  const bare: Details = { medication: false, contacts: [] };
  const backOf = (details: Details, size: number) => {
    const rest = words(pointer(subject, details), 9, { bold: true });
    return { details, side: face(INSET, detailLines(subject, details, size), rest) };
  };
  const { details, side } =
    detailChoices(subject)
      .flatMap((choice) => [12, 11, 10, 9].map((size) => backOf(choice, size)))
      .find((back) => fitsCard(back.side)) ?? backOf(bare, 9);
  const hasDetails = Boolean(card.medication) || details.contacts.length > 0;
  const rest = pointer(subject, details);

  const foot = row({ gap: 8 }, fill(rest && words(rest, 9, { bold: true })), date);
  // The image holds both sides and is wider, so a short list can be larger on it.
  const large = allergenTags(card.allergens, 21);
  const shown = hasDetails && naturalWidth(large) <= 2 * TEXT_WIDTH ? headline(subject, large) : top;
  const body = stack({ gap: 7 }, shown, hasDetails && detailLines(subject, details, 11));

  // With nothing for the back, both sides show the allergens.
  const back = hasDetails || rest ? side : front;
  const fold = { borderLeftWidth: 0.75, borderStyle: 'dotted', borderColor: INKS.rule } as const;
  const opened = row({ flexGrow: 1 }, fill(front), stack({ flex: 1, ...fold }, back));
  return {
    image: cardShaped(face(13, body, foot), 260, 560),
    pages: (paper) => [sheetOfCopies(opened, 2, wording.say('cutAndFold'), paper) ?? opened],
  };
}
