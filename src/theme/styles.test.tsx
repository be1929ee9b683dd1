import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';
import ts from 'typescript';

import { compiledStyles } from '../../test/compiledStyles';
import Figure from '../components/entry/parts/Figure';
import LinkRow from '../components/ui/LinkRow';
import TextField from '../components/ui/TextField';
import '../i18n/i18n';
import { palette, typeface } from './tokens';

const styleOf = (label) => StyleSheet.flatten(screen.getByLabelText(label).props.style);

test('a row has a divider above it, and no box around it', async () => {
  render(<LinkRow title="Settings" onPress={() => {}} />);
  await screen.findByLabelText('Settings');
  const borders = Object.entries(styleOf('Settings')).filter(([name]) => name.startsWith('border'));
  expect(Object.fromEntries(borders)).toEqual({ borderTopWidth: 1, borderColor: palette.divider });
});

test('fields have the browser’s type and sizes', () => {
  render(
    <>
      <TextField label="Name" />
      <Figure label="Amount" unit="ml" text="120" invalid={false} onChange={() => {}} />
    </>,
  );
  expect(styleOf('Name')).toMatchObject({ fontFamily: typeface.regular, fontSize: 16, minHeight: 48 });
  expect(styleOf('Amount')).toMatchObject({ fontFamily: typeface.bold, fontSize: 24 });
  expect(screen.getByLabelText('Amount').props.textAlign ?? styleOf('Amount').textAlign).toBe('center');
});

const LONGHANDS = { gap: ['rowGap', 'columnGap'], flex: ['flexGrow', 'flexShrink', 'flexBasis'] };

/** The properties that each class sets in a browser, by their names on a phone. */
function browserClasses() {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const css = execFileSync(process.execPath, tailwind, { stdio: 'pipe' }).toString();
  const classes = new Map();
  for (const [, selector, body] of css.matchAll(/^\.((?:\\.|[\w-])+)[^{]*\{([^}]*)\}/gm)) {
    const properties = [...body.matchAll(/^\s*([a-z][a-z-]*):/gm)]
      .map(([, name]) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase()))
      .flatMap((name) => LONGHANDS[name] ?? name);
    classes.set(selector.replaceAll('\\', ''), properties);
  }
  return classes;
}

function phoneProperties({ n: normal = [], i: important = [] } = {}) {
  const declarations = [...normal, ...important].flatMap((rule) => rule.d ?? []);
  return declarations.flatMap(([value, path]) => (path ? [path].flat().at(-1) : Object.keys(value)));
}

/** The words in a file's `className`s, and in other strings that list several classes. */
function classesIn(file, isClass) {
  const found = [];
  function visit(node, inClassName) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      const words = node.text.split(/\s+/).filter(Boolean);
      const isCompared = /^[=!]==$/.test(node.parent.operatorToken?.getText());
      if ((inClassName && !isCompared) || words.filter(isClass).length > 1) found.push(...words);
    }
    ts.forEachChild(node, (child) => visit(child, inClassName || /[cC]lassName$/.test(node.name?.text)));
  }
  visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true), false);
  return found;
}

test('every class sets the same properties as in a browser; one for browsers alone begins with `web:`', () => {
  const inBrowser = browserClasses();
  const { rules } = compiledStyles();
  const files = readdirSync('src', { recursive: true }).filter((file) => /(?<!\.web|\.test)\.tsx$/.test(file));
  const used = new Set(files.flatMap((file) => classesIn(`src/${file}`, (word) => inBrowser.has(word))));
  expect([...used]).toEqual(expect.arrayContaining(['flex-1', 'min-h-13', 'active:opacity-70']));

  const list = (properties = []) => [...new Set(properties)].sort().join(', ') || 'nothing';
  const differences = [...used]
    .filter((name) => !name.startsWith('web:'))
    .map((name) => ({ name, browser: list(inBrowser.get(name)), phone: list(phoneProperties(rules[name])) }))
    .filter(({ browser, phone }) => phone !== browser || phone === 'nothing');
  expect(differences).toEqual([]);
});
