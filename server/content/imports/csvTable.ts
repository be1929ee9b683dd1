import Papa from 'papaparse';

import { fold } from '../../../domain/fold';
import { ImportRefused, textOf } from './upload';

export interface Column {
  /** The headings that it may have. Messages use the first. */
  headings: readonly [string, ...string[]];
  required?: boolean;
}

export interface Row<Name extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Record<Name, string>;
  /** It has a cell to the right of the last heading. */
  overflows: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADING_SEARCH = { rows: 30, characters: 64_000 };

const headingKey = (cell: string) => fold(cell).replace(/\(.*?\)|[^a-z0-9]/g, '');
const tidy = (cell = '') =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .normalize()
    .trim();

/** The delimiter and the row that give the most required headings, since a title may stand above them. */
function findHeadings(text: string, required: Column[]) {
  const start = text.slice(0, HEADING_SEARCH.characters);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter, preview: HEADING_SEARCH.rows }).data.map((row, index) => {
      const keys = row.map(headingKey);
      const missing = required.filter(({ headings }) => !headings.some((name) => keys.includes(headingKey(name))));
      return { delimiter, index, keys, missing };
    }),
  );
  const best = candidates.sort((a, b) => a.missing.length - b.missing.length)[0];
  if (best?.missing.length === 0) return best;
  const names = (columns: Column[]) => columns.map(({ headings }) => headings[0]).join(', ');
  throw new ImportRefused([
    `No row of headings has these columns: ${names(best?.missing ?? required)}. The file needs ${names(required)}.`,
  ]);
}

/** The rows of a CSV file under its headings, without the empty ones. */
export function readCsvTable<Name extends string>(
  bytes: Uint8Array,
  columns: Record<Name, Column>,
  mostRows: number,
): Row<Name>[] {
  const text = textOf(bytes, 'In the spreadsheet, save it as “CSV UTF-8”.');
  const wanted = Object.entries<Column>(columns);
  const { delimiter, index, keys } = findHeadings(
    text,
    wanted.map(([, column]) => column).filter((column) => column.required),
  );
  const places = wanted.map(([name, { headings }]) => {
    const key = headings.map(headingKey).find((heading) => keys.includes(heading)) ?? name;
    if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
      throw new ImportRefused([`Row ${index + 1} has more than one ${headings[0]} column. Keep one.`]);
    }
    return [name, keys.indexOf(key)] as const;
  });

  const width = keys.findLastIndex(Boolean) + 1;
  const rows: Row<Name>[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      number += 1;
      if (number <= index + 1) return;
      if (errors.length > 0)
        throw new ImportRefused([`Row ${number}: a quotation mark is not closed or is misplaced.`]);
      if (!data.some(tidy) || keys.every((key, place) => key === headingKey(data[place] ?? ''))) return;
      if (rows.length === mostRows) {
        throw new ImportRefused([`The file has more than ${mostRows.toLocaleString('en')} rows. Split it.`]);
      }
      const cells = Object.fromEntries(places.map(([name, place]) => [name, tidy(data[place])]));
      rows.push({ number, cells: cells as Record<Name, string>, overflows: data.slice(width).some(tidy) });
    },
  });
  if (rows.length === 0) throw new ImportRefused(['The file has headings but no rows under them.']);
  return rows;
}
