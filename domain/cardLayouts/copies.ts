import { INKS, printableArea, type Paper } from '../paper';
import { heightOf, PRINT_SPARE } from './measure';
import { CARD, smallPrint } from './parts';
import { row, stack, type Shape } from './shapes';

const GAP = 6;
/** The line of instructions, and room for a printer's rounding. */
const RESERVED = 44;
const CUT_LINE = { borderWidth: 0.75, borderStyle: 'dashed', borderColor: INKS.grey } as const;

/** How tall a card of this width may come out on paper. */
export const printedHeight = (content: Shape, width: number): number =>
  (heightOf(content, width / PRINT_SPARE - 2 * CUT_LINE.borderWidth) + 2 * CUT_LINE.borderWidth) * PRINT_SPARE;

/**
 * A page of copies to cut out, each one or two credit cards wide, or nothing if not even one fits. A copy's size is a
 * share of the page's width, which holds where an engine's points do not.
 */
export function sheetOfCopies(content: Shape, cardsWide: 1 | 2, hint: string, paper: Paper): Shape | undefined {
  const area = printableArea(paper);
  const width = CARD.width * cardsWide;
  const height = Math.max(CARD.height, printedHeight(content, width));
  const down = Math.floor((area.height - RESERVED) / (height + GAP * PRINT_SPARE));
  if (down === 0) return undefined;
  const copy = stack(
    { ...CUT_LINE, width: `${(100 * width) / area.width}%`, aspectRatio: `${width} / ${CARD.height}` },
    content,
  );
  const line = row({ gap: GAP, alignItems: 'flex-start' }, copy, cardsWide === 1 && copy);
  return stack({ gap: GAP }, smallPrint(hint), ...Array<Shape>(down).fill(line));
}
