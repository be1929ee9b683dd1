// Pages are broken here and not by the print engine, since iOS's repeats no heading on a further page.
import { heightOf, type Room } from './measure';
import type { Shape } from './shapes';

/** A paragraph, which may run on to the next page. */
export interface Prose {
  kind: 'prose';
  text: string;
  draw: (text: string, runsOn: boolean) => Shape;
}

/** Rows under one heading. A page may end between any two, and the next one frames the rest again. */
export interface Section {
  rows: (Shape | Prose)[];
  frame: (rows: Shape[], continued: boolean) => Shape;
}

/** Makes a whole page of its sections. Pages count from 1. */
export type PageFrame = (sections: Shape[], page: number, pages: number) => Shape;

/** A shorter paragraph moves to the next page whole. */
const SHORTEST_SPLIT = 300;

const drawRow = (row: Shape | Prose): Shape => (row.kind === 'prose' ? row.draw(row.text, false) : row);

export const drawSection = ({ rows, frame }: Section): Shape => frame(rows.map(drawRow), false);

/** The longest start of a paragraph that fits, ending on a space where there is one, and its rest. */
function split(row: Shape | Prose, fits: (start: Shape) => boolean): [Shape, Prose] | undefined {
  if (row.kind !== 'prose' || row.text.length < SHORTEST_SPLIT) return undefined;
  const pieces = row.text.match(/\S{1,60}\s*|\s+/gu) ?? [];
  const startOf = (count: number) => row.draw(pieces.slice(0, count).join('').trimEnd(), false);
  let [low, high] = [0, pieces.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(startOf(middle))) low = middle;
    else high = middle - 1;
  }
  if (low === 0) return undefined;
  return [startOf(low), { ...row, text: pieces.slice(low).join(''), draw: (text) => row.draw(text, true) }];
}

export function paginate(sections: Section[], room: Room, frame: PageFrame): Shape[] {
  const pages: Shape[][] = [];
  let page: Shape[] = [];
  const turnPage = () => {
    pages.push(page);
    page = [];
  };

  for (const section of sections) {
    const waiting = [...section.rows];
    let placed: Shape[] = [];
    let continued = false;
    const fits = (next: Shape) => {
      const number = pages.length + 1;
      const whole = frame([...page, section.frame([...placed, next], continued)], number, number + 1);
      return heightOf(whole, room.width) <= room.height;
    };
    const closeFrame = () => {
      if (placed.length === 0) return;
      page.push(section.frame(placed, continued));
      [placed, continued] = [[], true];
    };

    for (let row = waiting.shift(); row; row = waiting.shift()) {
      if (fits(drawRow(row))) {
        placed.push(drawRow(row));
        continue;
      }
      const parts = split(row, fits);
      const pageIsEmpty = page.length + placed.length === 0;
      if (parts || pageIsEmpty) placed.push(parts?.[0] ?? drawRow(row));
      if (parts || !pageIsEmpty) waiting.unshift(parts?.[1] ?? row);
      closeFrame();
      turnPage();
    }
    closeFrame();
  }
  if (page.length > 0) turnPage();
  return pages.map((shapes, index) => frame(shapes, index + 1, pages.length));
}
