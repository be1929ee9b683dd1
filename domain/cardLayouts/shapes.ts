// A layout is a tree of these, in points. Views draw it on a screen and HTML draws it on paper.

/** The part of flexbox that React Native and CSS read alike. A box stacks its children unless it is a row. */
export interface BoxStyle {
  flexDirection?: 'row';
  flexWrap?: 'wrap';
  flex?: 1;
  flexGrow?: 1;
  alignItems?: 'center' | 'flex-start' | 'baseline';
  justifyContent?: 'center' | 'space-between';
  gap?: number;
  width?: number | `${number}%`;
  maxWidth?: '100%';
  minHeight?: number;
  aspectRatio?: `${number} / ${number}`;
  paddingTop?: number;
  paddingBottom?: number;
  paddingLeft?: number;
  paddingRight?: number;
  borderWidth?: number;
  borderTopWidth?: number;
  borderLeftWidth?: number;
  borderRadius?: number;
  borderColor?: string;
  borderStyle?: 'dashed' | 'dotted';
  backgroundColor?: string;
}

export interface Box {
  kind: 'box';
  style: BoxStyle;
  children: Shape[];
}

export interface Words {
  kind: 'words';
  text: string;
  size: number;
  /** Bold words that come before the text, on its first line. */
  lead?: string;
  bold?: boolean;
  color?: string;
  /** Letter spacing. */
  tracking?: number;
}

export interface Picture {
  kind: 'picture';
  uri: string;
  /** It is cropped to a square. */
  side: number;
  radius: number;
}

export type Shape = Box | Words | Picture;

/** A shape with the width that it was laid out for. */
export interface Drawing {
  width: number;
  shape: Shape;
}

type Child = Shape | false | '' | undefined;

export const SMALLEST_TYPE = 9;

export const lineHeightOf = ({ size }: Words): number => size * (size >= 16 ? 1.18 : 1.3);

export const stack = (style: BoxStyle, ...children: Child[]): Box => ({
  kind: 'box',
  style,
  children: children.filter((child): child is Shape => Boolean(child)),
});

export const row = (style: BoxStyle, ...children: Child[]): Box =>
  stack({ flexDirection: 'row', ...style }, ...children);

/** In a row: takes an equal share of the width that is left. */
export const fill = (...children: Child[]): Box => stack({ flex: 1 }, ...children);

export const words = (text: string, size: number, look: Partial<Words> = {}): Words => ({
  ...look,
  kind: 'words',
  text,
  size: Math.max(SMALLEST_TYPE, size),
});

export const padding = (vertical: number, horizontal = vertical): BoxStyle => ({
  paddingTop: vertical,
  paddingBottom: vertical,
  paddingLeft: horizontal,
  paddingRight: horizontal,
});

export const leavesOf = (shape: Shape): (Words | Picture)[] =>
  shape.kind === 'box' ? shape.children.flatMap(leavesOf) : [shape];
