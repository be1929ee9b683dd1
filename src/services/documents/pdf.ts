import type { PaperDocument } from './paperDocument';

/** Loads the PDF engine. Call it when a screen opens, so that the first tap does not wait for it. */
export const loadPrinter = () => import('../device/print');

export const makePdf = async (document: PaperDocument): Promise<Uint8Array> =>
  (await loadPrinter()).renderPdf(document);

/** Opens the system's print dialog. False means that it was certainly closed without printing, which is no failure. */
export const printDocument = async (document: PaperDocument): Promise<boolean> =>
  (await loadPrinter()).openPrintDialog(document);
