const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = 'MaterialCommunityIcons.ttf';
const GLYPHS = 'MaterialCommunityIcons.json';

/** Every quoted word in the app's source. An icon's name must stand there whole. */
function quotedWords(folder) {
  const files = readdirSync(folder, { recursive: true }).filter((file) => /(?<!\.test)\.tsx?$/.test(file));
  const text = files.map((file) => readFileSync(path.join(folder, file), 'utf8')).join('\n');
  return new Set(text.match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
}

/** Cuts the icon font and its table of names, 1.5 MB, down to the icons in use. Gives the new files by name. */
module.exports = async function usedIcons(root) {
  const words = new Set(['src', 'domain'].flatMap((folder) => [...quotedWords(path.join(root, folder))]));
  const used = Object.entries(require(`${VENDOR}/glyphmaps/${GLYPHS}`)).filter(([name]) => words.has(name));
  const letters = String.fromCodePoint(...used.map(([, code]) => code));
  const font = await subsetFont(readFileSync(require.resolve(`${VENDOR}/Fonts/${FONT}`)), letters);

  const folder = path.join(root, 'dist', 'icons');
  const files = { [FONT]: path.join(folder, FONT), [GLYPHS]: path.join(folder, GLYPHS) };
  mkdirSync(folder, { recursive: true });
  writeFileSync(files[FONT], font);
  writeFileSync(files[GLYPHS], JSON.stringify(Object.fromEntries(used)));
  return files;
};
