import type { ReactNode } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { isWebLink } from '../../../domain/content/schemas';
import { openWebLink } from '../../services/openLink';
import { palette, typeface } from '../../theme/tokens';
import Txt from '../ui/Txt';

// HTML is off, so it shows as typed. So does a link that is not http or https.
const parser = Object.assign(MarkdownIt({ html: false }), { validateLink: isWebLink }).disable('image');

const heading = { fontFamily: typeface.semibold, fontSize: 16 };
const code = { backgroundColor: palette.field, borderWidth: 0 };

const styles = {
  body: { color: palette.ink, fontFamily: typeface.regular, fontSize: 16, lineHeight: 24 },
  heading1: heading,
  heading2: heading,
  heading3: heading,
  heading4: heading,
  heading5: heading,
  heading6: heading,
  strong: { fontFamily: typeface.bold, fontWeight: 'normal' },
  paragraph: { marginTop: 6, marginBottom: 6 },
  ordered_list_icon: { marginLeft: 0, minWidth: 16 },
  bullet_list_icon: { marginLeft: 0, minWidth: 16 },
  list_item: { marginVertical: 3 },
  blockquote: { backgroundColor: palette.card, borderColor: palette.line, marginLeft: 0, paddingHorizontal: 12 },
  code_inline: { ...code, padding: 0 },
  code_block: code,
  fence: code,
  hr: { backgroundColor: palette.line, marginVertical: 12 },
  table: { borderColor: palette.line, borderBottomWidth: 0 },
  tr: { borderColor: palette.line },
} as const;

const headingRule = (node: { key: string }, children: ReactNode) => (
  <Txt key={node.key} variant="title" heading={2} className="pb-1 pt-4">
    {children}
  </Txt>
);

const rules: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, headingRule])),
  link: (node, children) => (
    <Text key={node.key} role="link" className="underline" onPress={() => openWebLink(String(node.attributes.href))}>
      {children}
    </Text>
  ),
};

interface TipBodyProps {
  markdown: string;
}

export default function TipBody({ markdown }: TipBodyProps) {
  return (
    <Markdown markdownit={parser} style={styles} rules={rules}>
      {markdown}
    </Markdown>
  );
}
