/** The zeros of the Arabic, Persian and Devanagari digits, which those keypads type. */
const ZEROS = [0x660, 0x6f0, 0x966];

const westernDigit = (digit: string) => {
  const code = digit.charCodeAt(0);
  return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
};

/** Numbers copied from a contacts app carry direction marks and typographic dashes. */
const plain = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g, westernDigit)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s.\u2010-\u2015\u2212-]/g, '');

const WITH_EXTENSION = /^(.+?)(?:,?(?:extension|extn|ext|x|#):?(\d{1,6}))?$/i;

/** Up to E.164's fifteen digits. The only two-digit numbers are emergency ones, such as 15 in France. */
const DIALLED = /^(\+[1-9]\d{6,14}|\d{3,15}|1[4-9])$/;

function read(typed: string): { number: string; extension?: string } | undefined {
  const [, written = '', extension] = WITH_EXTENSION.exec(plain(typed)) ?? [];
  const number = written
    // "+44 (0)20…": the zero is dialled only without the country code.
    .replace(/^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/, '$1')
    .replace(/[()]/g, '')
    // A slash may follow an area code ("030/123456"). Elsewhere it parts two numbers, which cannot be dialled as one.
    .replace(/^(\+\d{1,7}|\d{2,6})\/(?=\d{5})/, '$1');
  return DIALLED.test(number) ? { number, extension } : undefined;
}

export const isDiallable = (typed: string): boolean => read(typed) !== undefined;

/** The `tel:` link for a number, or nothing if it cannot be dialled. Phones pause at the comma before an extension. */
export function dialUri(typed: string): string | undefined {
  const phone = read(typed);
  return phone && `tel:${phone.number}${phone.extension ? `,${phone.extension}` : ''}`;
}
