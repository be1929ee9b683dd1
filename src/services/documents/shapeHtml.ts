import { lineHeightOf, type Shape } from '../../../domain/cardLayouts/shapes';
import type { Paper } from '../../../domain/paper';
import { html, type Html } from './html';
import type { PaperDocument } from './paperDocument';

/** Gives boxes the defaults that React Native's views have. */
const SHAPE_CSS = `
  .box { display: flex; flex-direction: column; flex-shrink: 0; min-width: 0; border: 0 solid; }
  .words { white-space: pre-wrap; text-align: left; flex-shrink: 0; max-width: 100%; }
  .picture { flex-shrink: 0; object-fit: cover; }
  .page + .page { break-before: page; }
`;

const UNITLESS = ['flex', 'flexGrow', 'fontWeight'];

const css = (style: object): string =>
  Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const unit = typeof value === 'number' && !UNITLESS.includes(name) ? 'pt' : '';
      return `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}${unit}`;
    })
    .join(';');

function shapeHtml(shape: Shape): Html {
  if (shape.kind === 'box')
    return html`<div class="box" style="${css(shape.style)}">${shape.children.map(shapeHtml)}</div>`;
  if (shape.kind === 'picture') {
    const frame = css({ width: shape.side, height: shape.side, borderRadius: shape.radius });
    return html`<img class="picture" alt="" style="${frame}" src="${shape.uri}" />`;
  }
  const look = css({
    fontSize: shape.size,
    lineHeight: lineHeightOf(shape),
    fontWeight: shape.bold ? 700 : undefined,
    letterSpacing: shape.tracking,
    color: shape.color,
  });
  const lead = shape.lead && html`<b>${shape.lead} </b>`;
  return html`<div class="words" dir="auto" style="${look}">${lead}${shape.text}</div>`;
}

export const shapeDocument = (title: string, paper: Paper, pages: Shape[]): PaperDocument => ({
  title,
  paper,
  css: SHAPE_CSS,
  body: html`${pages.map((page) => html`<div class="page">${shapeHtml(page)}</div>`)}`,
});
