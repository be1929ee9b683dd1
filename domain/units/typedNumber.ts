const LONGEST_NUMBER = 24;

/** The zero of each script that a phone's keypad may use: Arabic, Persian, Devanagari, Bengali, Thai, Myanmar. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

const plain = (text: string): string =>
  text
    // Normalising alone would turn 4½ into 41/2.
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[^ -~]/g, westernDigit)
    .replace(/[,٫،]/g, '.')
    .replace('⁄', '/')
    .trim();

/**
 * Reads a number of zero or more as people type it: with a point or a comma, in any keypad's digits, or as a
 * fraction. Where the number must be `whole`, `1,000` and `1.000` are a thousand. Anything else gives undefined.
 */
export function parseTypedNumber(text: string, { whole = false } = {}): number | undefined {
  if (text.length > LONGEST_NUMBER) return undefined;
  const typed = plain(text);
  if (whole && /^[1-9]\d{0,2}([. '٬]\d{3})+$/.test(typed)) return Number(typed.replace(/\D/g, ''));

  const value = /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : fractionIn(typed);
  return whole && !Number.isInteger(value) ? undefined : value;
}

function fractionIn(typed: string): number | undefined {
  const [, units = '0', above, below] = /^(?:(\d+) +)?(\d+)\/(\d+)$/.exec(typed) ?? [];
  return Number(above) < Number(below) ? Number(units) + Number(above) / Number(below) : undefined;
}
