import { PDFDocument } from 'pdf-lib/dist/pdf-lib.esm.js';

import { PAPER_MARGIN, PAPER_SIZES, printableArea } from '../../../domain/paper';
import type { PaperDocument } from '../documents/paperDocument';
import { breakIntoPages } from './pageBreaks';
import { drawBand, encodeCanvas, openFrame, PIXELS_PER_POINT } from './paperFrame';

/** A short document is drawn at 288 dpi. A long one gets 168, which keeps it quick and small enough to e-mail. */
const finishFor = (pages: number) => (pages <= 2 ? { ratio: 3, quality: 0.85 } : { ratio: 1.75, quality: 0.7 });

/** A browser gives scripts no PDF engine, so each page is a picture. */
export async function renderPdf(source: PaperDocument): Promise<Uint8Array> {
  const size = PAPER_SIZES[source.paper];
  const area = printableArea(source.paper);
  const { frame, paper } = await openFrame(source, area.width);
  try {
    const pdf = await PDFDocument.create({ updateMetadata: false });
    pdf.setTitle(source.title);
    const pages = breakIntoPages(paper, area.height * PIXELS_PER_POINT);
    const { ratio, quality } = finishFor(pages.length);
    for (const { page, band } of pages) {
      const picture = await pdf.embedJpg(
        encodeCanvas(await drawBand(source, page, band, ratio), 'image/jpeg', quality),
      );
      const { width, height } = picture.scale(1 / ratio / PIXELS_PER_POINT);
      pdf
        .addPage([size.width, size.height])
        .drawImage(picture, { x: PAPER_MARGIN, y: size.height - PAPER_MARGIN - height, width, height });
    }
    return await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  } finally {
    frame.remove();
  }
}

/** The whole document as one PNG. It is laid out `width` points wide. */
export async function renderPng(source: PaperDocument, width: number, pixelWidth: number): Promise<Uint8Array> {
  const { frame, paper } = await openFrame(source, width);
  try {
    const band = { top: 0, height: paper.offsetHeight };
    return encodeCanvas(await drawBand(source, paper, band, pixelWidth / paper.clientWidth), 'image/png');
  } finally {
    frame.remove();
  }
}

let printed: HTMLIFrameElement | undefined;

/** Some browsers read the frame after `print` returns, so it stays until the next one. */
export async function openPrintDialog(source: PaperDocument): Promise<boolean> {
  printed?.remove();
  printed = (await openFrame(source, printableArea(source.paper).width)).frame;
  printed.contentWindow?.print();
  return true;
}
