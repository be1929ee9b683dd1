import { INKS, printableArea, type Paper } from '../paper';
import { noteOn, type CardLayout, type CardPhrase, type CardSubject } from './layout';
import { fitsIn, heightOf, naturalWidth, withSpare } from './measure';
import { drawSection, paginate, type PageFrame, type Prose, type Section } from './paginate';
import { alertHeading, allergenRun, allergenTags, contactLine, label, ruled, smallPrint } from './parts';
import { fill, padding, row, stack, words, type Drawing, type Shape } from './shapes';

/** `size` is the body type, which everything else follows. */
interface Scale {
  width: number;
  size: number;
}

/** From this width a heading stands beside its text. */
const WIDE = 440;
/** In body types. */
const HEADING_COLUMN = 7.5;
const ALLERGEN_BORDER = 3;
const LIST_MARKER = /^(\s*)(\d{1,2}[.)]|[-–*•])\s+(\S.*)$/;

/** Typed text, line by line. A step keeps its own number or dash, and hangs from it. */
function typedLines(text: string, size: number): (Shape | Prose)[] {
  return text.split(/\r\n?|[\n\u2028\u2029]/).flatMap((line, index, lines): (Shape | Prose)[] => {
    if (!line.trim()) return lines[index - 1]?.trim() ? [stack({ minHeight: size * 0.3 })] : [];
    const [, indent, marker, step] = LIST_MARKER.exec(line) ?? [];
    if (!marker || !step) return [{ kind: 'prose', text: line, draw: (part) => words(part, size) }];
    const draw = (part: string, runsOn: boolean) =>
      row(
        { paddingLeft: indent ? size * 1.5 : 0 },
        stack(
          { width: size * (marker.length > 2 ? 2 : 1.5) },
          !runsOn && words(marker, size, { bold: true, color: INKS.red }),
        ),
        fill(words(part, size)),
      );
    return [{ kind: 'prose', text: step, draw }];
  });
}

function header({ card, child, photoUri, wording: { say, day, weight } }: CardSubject, { width, size }: Scale): Shape {
  const weighed = card.weighedOn && { date: day(card.weighedOn) };
  const facts = [
    child.birthDate && say('born', { date: day(child.birthDate) }),
    card.weightKg && say(weighed ? 'weighed' : 'weight', { weight: weight(card.weightKg), ...weighed }),
  ].filter(Boolean);
  const risks = [card.hadAnaphylaxis && say('anaphylaxis'), card.hasAsthma && say('asthma')].filter(Boolean);
  const side = size * 7.5;
  const isShort = naturalWidth(words(child.name, size * 2.6, { bold: true })) < width - (photoUri ? side + size : 0);
  return row(
    { gap: size, alignItems: 'flex-start' },
    stack(
      { flex: 1, gap: size * 0.3 },
      alertHeading(say('heading'), size * 1.1),
      words(child.name, size * (isShort ? 2.6 : 1.7), { bold: true }),
      card.title && words(card.title, size, { bold: true, color: INKS.grey }),
      facts.length > 0 && words(facts.join(width < WIDE ? '\n' : '  •  '), size * 0.9, { color: INKS.grey }),
      risks.length > 0 && words(risks.join('  •  '), size, { bold: true, color: INKS.red }),
    ),
    photoUri && { kind: 'picture', uri: photoUri, side, radius: size },
  );
}

/** Sizes for the allergens, largest first, each with the most height that they may take. Both are in body types. */
const TAG_SIZES = [
  { type: 2.6, height: 4.5 },
  { type: 2.1, height: 8 },
  { type: 1.7, height: 11 },
  { type: 1.4, height: 14 },
  { type: 1.15, height: 24 },
];

/** The allergens as large as is sensible, then their notes. A very long list gets a line for each. */
function allergenRows({ card }: CardSubject, { width, size }: Scale): Shape[] {
  const inner = width - 2 * (size + ALLERGEN_BORDER);
  const tagsOf = (names: string[], type: number) => allergenTags(names, size * type, INKS.white);
  const fitting = TAG_SIZES.find(
    ({ type, height }) =>
      card.allergens.every((allergen) => naturalWidth(tagsOf([allergen], type)) <= inner) &&
      fitsIn(tagsOf(card.allergens, type), { width: inner, height: size * height }),
  );
  const entries = card.allergens.map((allergen) => ({ allergen, note: noteOn(card, allergen) }));
  if (fitting) {
    const notes = entries.flatMap(({ allergen, note }) => (note ? [words(note, size, { lead: `${allergen}:` })] : []));
    return [tagsOf(card.allergens, fitting.type), ...notes];
  }
  const type = size * (entries.length > 6 ? 1.15 : 1.5);
  return entries.map(({ allergen, note }) =>
    row(
      { gap: size * 0.5 },
      words('•', type, { color: INKS.red }),
      fill(words(allergen, type, { bold: true }), note && words(note, size)),
    ),
  );
}

function sectionsOf(subject: CardSubject, scale: Scale): Section[] {
  const { card, wording } = subject;
  const { width, size } = scale;
  const title = (phrase: CardPhrase, continued: boolean) =>
    continued ? wording.say('continued', { heading: wording.say(phrase) }) : wording.say(phrase);

  const allergens: Section = {
    rows: allergenRows(subject, scale),
    frame: (rows, continued) =>
      stack(
        {
          ...padding(size * 0.9, size),
          gap: size * 0.55,
          borderWidth: ALLERGEN_BORDER,
          borderRadius: size,
          borderColor: INKS.red,
          backgroundColor: INKS.tint,
        },
        label(title('allergicTo', continued), size * 1.1, INKS.red),
        ...rows,
      ),
  };

  const section = (phrase: CardPhrase, rows: Section['rows']): Section => ({
    rows,
    frame: (placed, continued) => {
      const heading = label(title(phrase, continued), size * 0.85, INKS.red);
      const body = (style = {}) => stack({ gap: size * 0.3, ...style }, ...placed);
      return width < WIDE
        ? stack({ gap: size * 0.35 }, heading, body())
        : row(
            { gap: size },
            stack({ width: size * HEADING_COLUMN, paddingTop: size * 0.12 }, heading),
            body({ flex: 1 }),
          );
    },
  });
  const textWidth = width < WIDE ? width : width - size * (HEADING_COLUMN + 1);
  const details = [
    section('reactions', typedLines(card.reactions, size)),
    section('plan', typedLines(card.actionPlan, size)),
    section('medication', typedLines(card.medication ?? '', size)),
    section(
      'contacts',
      card.contacts.map((contact) => contactLine(contact, size, textWidth)),
    ),
    section('formula', typedLines(card.formulaName ?? '', size)),
  ].filter(({ rows }) => rows.length > 0);

  const underRule = ({ rows, frame }: Section): Section => ({
    rows,
    frame: (...parts) => ruled({ paddingTop: size * 0.8 }, frame(...parts)),
  });
  return [allergens, ...details.map((detail, index) => (index === 0 ? detail : underRule(detail)))];
}

function pageFrame(subject: CardSubject, scale: Scale): PageFrame {
  const { card, child, updatedOn, wording } = subject;
  const { say, day } = wording;
  const reminder = stack(
    { ...padding(8, 11), gap: 2, borderWidth: 2, borderRadius: 9, borderColor: INKS.red },
    words(child.name, 16, { bold: true }),
    label(say('allergicTo'), 9, INKS.red),
    allergenRun(card.allergens, card.allergens.join().length > 200 ? 9 : 13),
  );
  return (sections, page, pages) => {
    const dates = [
      say('updated', { date: day(updatedOn) }),
      card.reviewOn && say('review', { date: day(card.reviewOn) }),
      pages > 1 && say('page', { page, pages }),
    ];
    return stack(
      { gap: scale.size * 0.95 },
      page === 1 ? header(subject, scale) : reminder,
      ...sections,
      ruled(
        { paddingTop: 8, gap: 2 },
        words(dates.filter(Boolean).join('  •  '), 9, { bold: true, color: INKS.grey }),
        smallPrint(say('disclaimer')),
      ),
    );
  };
}

const onOnePage = (subject: CardSubject, scale: Scale): Shape =>
  pageFrame(subject, scale)(sectionsOf(subject, scale).map(drawSection), 1, 1);

const IMAGE_MARGIN = 20;
const TALLEST_NARROW_IMAGE = 1300;

/** As narrow as a phone, to be read without zooming; a very long card is set wider. */
function image(subject: CardSubject): Drawing {
  const at = (width: number): Drawing => ({
    width,
    shape: stack(padding(IMAGE_MARGIN), onOnePage(subject, { width: width - 2 * IMAGE_MARGIN, size: 13 })),
  });
  const narrow = at(380);
  return heightOf(narrow.shape, narrow.width) <= TALLEST_NARROW_IMAGE ? narrow : at(600);
}

/** One page in the largest type that allows it, else as many as it takes. */
function pages(subject: CardSubject, paper: Paper): Shape[] {
  const room = withSpare(printableArea(paper));
  const single = [18, 16, 14, 13, 12, 11, 10]
    .map((size) => onOnePage(subject, { width: room.width, size }))
    .find((page) => fitsIn(page, room));
  const scale = { width: room.width, size: 11 };
  return single ? [single] : paginate(sectionsOf(subject, scale), room, pageFrame(subject, scale));
}

/** Everything on the card, with the allergens as its headline. */
export const carerLayout = (subject: CardSubject): CardLayout => ({
  image: image(subject),
  pages: (paper) => pages(subject, paper),
});
