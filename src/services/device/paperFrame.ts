// Browsers only: lays a document out away from the app's own styles, and draws parts of it.
import { toCanvas } from 'html-to-image';

import { INKS } from '../../../domain/paper';
import { pageSource, styleSheetOf, type PaperDocument } from '../documents/paperDocument';
import { fromBase64 } from './base64';

export const PIXELS_PER_POINT = 96 / 72;

/** An unseen frame, `width` points wide, once its pictures have loaded. The caller removes it. */
export function openFrame(source: PaperDocument, width: number) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: pageSource(source), inert: true });
  frame.style.cssText = `position: fixed; top: 0; left: -200vw; width: 1px; height: 1px; border: 0; opacity: 0`;
  return new Promise<{ frame: HTMLIFrameElement; paper: HTMLElement }>((resolve, reject) => {
    frame.onload = () => {
      const paper = frame.contentDocument?.querySelector<HTMLElement>('.paper');
      if (!paper) return reject(new Error('The browser did not open the page.'));
      paper.ownerDocument.head.insertAdjacentHTML(
        'beforeend',
        `<style media="screen">.paper { display: flow-root; width: ${width}pt; }</style>`,
      );
      resolve({ frame, paper });
    };
    document.body.append(frame);
  });
}

/** A band of an element, in CSS pixels from its top. */
export interface Band {
  top: number;
  height: number;
}

/** WebKit draws the copy of a page before that copy's pictures have loaded, so they are painted here instead. */
async function paintPictures(canvas: HTMLCanvasElement, paper: HTMLElement, band: Band, pixelRatio: number) {
  const pen = canvas.getContext('2d')!;
  const origin = paper.getBoundingClientRect();
  pen.imageSmoothingQuality = 'high';
  pen.scale(pixelRatio, pixelRatio);
  pen.translate(-origin.left, -origin.top - band.top);
  for (const picture of Array.from(paper.querySelectorAll('img'))) {
    await picture.decode();
    const { left, top, width, height } = picture.getBoundingClientRect();
    pen.save();
    pen.beginPath();
    pen.roundRect(left, top, width, height, parseFloat(getComputedStyle(picture).borderTopLeftRadius));
    pen.clip();
    pen.drawImage(picture, left, top, width, height);
    pen.restore();
  }
}

export async function drawBand(source: PaperDocument, paper: HTMLElement, band: Band, pixelRatio: number) {
  const canvas = await toCanvas(paper, {
    pixelRatio,
    height: Math.ceil(band.height),
    backgroundColor: INKS.white,
    skipAutoScale: true,
    // Copying computed styles takes seconds on a long table, so the copy gets the style sheet itself.
    includeStyleProperties: [],
    fontEmbedCSS: `${styleSheetOf(source)} img { visibility: hidden; }`,
    style: { display: 'flow-root', width: `${paper.getBoundingClientRect().width}px`, marginTop: `${-band.top}px` },
  });
  await paintPictures(canvas, paper, band, pixelRatio);
  return canvas;
}

export function encodeCanvas(canvas: HTMLCanvasElement, type: string, quality?: number): Uint8Array {
  // toBlob waits for idle time, which can take a second.
  const [, base64] = canvas.toDataURL(type, quality).split(',');
  // Safari limits the memory of all canvases together.
  canvas.width = 0;
  if (!base64) throw new Error('The picture is too large for this browser.');
  return fromBase64(base64);
}
