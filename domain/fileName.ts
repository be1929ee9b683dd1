/** Characters that some file system, URL or mail header refuses or reads as syntax. Android's URIs refuse `[]^|`. */
const SEPARATORS = /[/\\:|\u0000-\u001f\u007f-\u009f]/g;
const REFUSED = /["*?<>#%[\]^\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;
/** File systems allow 255 bytes. The rest is for the extension and a copy's "(2)". */
const MOST_BYTES = 200;

function cutToBytes(text: string): string {
  const encoder = new TextEncoder();
  let bytes = 0;
  return [...text]
    .filter((letter) => !LONE_SURROGATE.test(letter) && (bytes += encoder.encode(letter).length) <= MOST_BYTES)
    .join('');
}

/** A readable name that Windows, macOS, Linux, iOS and Android all accept: `safeFileName('Zoë 1/2', 'pdf')`. */
export function safeFileName(stem: string, extension: string): string {
  const plain = cutToBytes(stem.normalize('NFC').replace(SEPARATORS, ' ').replace(REFUSED, ''))
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return `${plain.replace(WINDOWS_DEVICE, '$1_') || '_'}.${extension}`;
}
