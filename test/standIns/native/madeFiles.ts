// A stand-in's PDF or PNG has the real signature and ending, and between them says in JSON how it would look.
const FRAMES = {
  pdf: ['%PDF-1.4\n%\xe2\xe3\xcf\xd3\n', '\n%%EOF\n'],
  png: ['\x89PNG\r\n\x1a\n', 'IEND\xaeB`\x82'],
};
const frameOf = (kind) => FRAMES[kind].map((text) => Buffer.from(text, 'latin1'));

export function makeFile(kind, look) {
  const [start, end] = frameOf(kind);
  return Buffer.concat([start, Buffer.from(JSON.stringify(look)), end]);
}

/** Throws unless the bytes are a whole file of that kind. */
export function openFile(kind, bytes) {
  const [start, end] = frameOf(kind);
  const file = Buffer.from(bytes);
  if (!file.subarray(0, start.length).equals(start) || !file.subarray(-end.length).equals(end)) {
    throw new Error(`These ${file.length} bytes are not a ${kind} file.`);
  }
  return JSON.parse(file.subarray(start.length, -end.length).toString());
}
