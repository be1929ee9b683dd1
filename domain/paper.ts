/** In points, 72 to the inch. */
export const PAPER_SIZES = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } } as const;
export const PAPER_MARGIN = 36;

export type Paper = keyof typeof PAPER_SIZES;

export const printableArea = (paper: Paper) => ({
  width: PAPER_SIZES[paper].width - 2 * PAPER_MARGIN,
  height: PAPER_SIZES[paper].height - 2 * PAPER_MARGIN,
});

/** Dark enough to stay clear in greyscale. Nothing may rely on `tint`, since iOS can drop backgrounds. */
export const INKS = {
  black: '#16181d',
  grey: '#474b54',
  rule: '#b4b8c0',
  red: '#b0160f',
  tint: '#fff4f2',
  white: '#ffffff',
} as const;

/** A system font, since a linked one can leave an Android PDF with no text. Android draws it as Roboto. */
export const PAPER_FONT = 'Arial';
