// Estimates, on the generous side, how much room a shape takes in Arial or Roboto. They choose type sizes and page
// breaks. No box has a fixed height, so an estimate that falls short makes a card taller and never clips it.
import { lineHeightOf, type Box, type BoxStyle, type Shape, type Words } from './shapes';

/** Widths in ems, regular then bold. The first match counts. */
const LETTER_WIDTHS: [RegExp, number, number][] = [
  [/[\u0300-\u036f\u200b-\u200f\ufe0f]/, 0, 0],
  [/[ \u00a0ijlI.,'’/|]/, 0.28, 0.29],
  [/[ft:;!()[\]-]/, 0.32, 0.34],
  [/r/, 0.34, 0.39],
  [/[mM%æœ]/, 0.89, 0.92],
  [/[W@ÆŒ—…]/, 1, 1],
  [/[wCDGHNOQRU&]/, 0.75, 0.78],
  [/[A-ZÀ-Þ]/, 0.68, 0.72],
  [/[acekszvxy0-9•]/, 0.55, 0.56],
  [/[\u0000-\u024f]/, 0.57, 0.62],
  [/[\u0250-\u08ff\u2010-\u2027]/, 0.68, 0.74],
  [/[\u2e80-\ud7ff\uff00-\uffef]/, 1, 1.03],
];
const UNKNOWN_WIDTH = 1.3;

const knownWidths = new Map<string, (typeof LETTER_WIDTHS)[number] | undefined>();

function letterWidth(letter: string, look: Words): number {
  if (!knownWidths.has(letter)) {
    knownWidths.set(
      letter,
      LETTER_WIDTHS.find(([letters]) => letters.test(letter)),
    );
  }
  return (knownWidths.get(letter)?.[look.bold ? 2 : 1] ?? UNKNOWN_WIDTH) * look.size + (look.tracking ?? 0);
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const largest = (values: number[]) => values.reduce((most, value) => Math.max(most, value), 0);

const textWidth = (text: string, look: Words) => sum([...text].map((letter) => letterWidth(letter, look)));

const runsOf = (shape: Words): Words[] =>
  shape.lead ? [{ ...shape, text: `${shape.lead} `, bold: true }, shape] : [shape];

function lineCount(shape: Words, width: number): number {
  let [lines, used] = [1, 0];
  for (const run of runsOf(shape)) {
    for (const word of run.text.match(/\n|[^ \n]+ *| +/g) ?? []) {
      if (word === '\n' || (used > 0 && used + textWidth(word.trimEnd(), run) > width)) [lines, used] = [lines + 1, 0];
      if (word === '\n') continue;
      // A word that is longer than the line breaks anywhere.
      for (const letter of word) {
        const step = letterWidth(letter, run);
        if (letter !== ' ' && used > 0 && used + step > width + 0.01) [lines, used] = [lines + 1, 0];
        used += step;
      }
    }
  }
  return lines;
}

const sideRoom = ({ paddingLeft = 0, paddingRight = 0, borderWidth = 0, borderLeftWidth = borderWidth }: BoxStyle) =>
  paddingLeft + paddingRight + borderWidth + borderLeftWidth;

const endRoom = ({ paddingTop = 0, paddingBottom = 0, borderWidth = 0, borderTopWidth = borderWidth }: BoxStyle) =>
  paddingTop + paddingBottom + borderWidth + borderTopWidth;

const gapsOf = ({ style, children }: Box) => (style.gap ?? 0) * Math.max(0, children.length - 1);

/** The width that a shape takes when nothing makes it wrap. */
export function naturalWidth(shape: Shape): number {
  if (shape.kind === 'picture') return shape.side;
  if (shape.kind === 'words') return sum(runsOf(shape).map((run) => textWidth(run.text, run)));
  if (typeof shape.style.width === 'number') return shape.style.width;
  const widths = shape.children.map(naturalWidth);
  return sideRoom(shape.style) + (shape.style.flexDirection ? sum(widths) + gapsOf(shape) : largest(widths));
}

function wrappedHeight({ style: { gap = 0 }, children }: Box, width: number): number {
  let [above, tallest, used] = [0, 0, 0];
  for (const child of children) {
    const taken = Math.min(naturalWidth(child), width);
    if (used > 0 && used + taken > width) [above, tallest, used] = [above + tallest + gap, 0, 0];
    tallest = Math.max(tallest, heightOf(child, taken));
    used += taken + gap;
  }
  return above + tallest;
}

function rowHeight(box: Box, width: number): number {
  const fills = (child: Shape) => child.kind === 'box' && child.style.flex === 1;
  const fixed = box.children.filter((child) => !fills(child));
  const share = (width - gapsOf(box) - sum(fixed.map(naturalWidth))) / (box.children.length - fixed.length);
  return largest(box.children.map((child) => heightOf(child, fills(child) ? share : naturalWidth(child))));
}

function contentHeight(box: Box, width: number): number {
  if (box.style.flexWrap) return wrappedHeight(box, width);
  if (box.style.flexDirection) return rowHeight(box, width);
  return sum(box.children.map((child) => heightOf(child, width))) + gapsOf(box);
}

export function heightOf(shape: Shape, width: number): number {
  if (shape.kind === 'picture') return shape.side;
  if (shape.kind === 'words') return lineCount(shape, width) * lineHeightOf(shape);
  const { style } = shape;
  return Math.max(style.minHeight ?? 0, endRoom(style) + contentHeight(shape, width - sideRoom(style)));
}

export interface Room {
  width: number;
  height: number;
}

/** iOS lays a page out about 7% larger than Chromium does, so paper is planned a tenth smaller than it is. */
export const PRINT_SPARE = 1.1;

export const withSpare = ({ width, height }: Room): Room => ({
  width: width / PRINT_SPARE,
  height: height / PRINT_SPARE,
});

export const fitsIn = (shape: Shape, room: Room): boolean => heightOf(shape, room.width) <= room.height;
