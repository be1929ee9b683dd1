import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { safeFileName } from '../../../domain/fileName';
import { PAPER_MARGIN, PAPER_SIZES } from '../../../domain/paper';
import { pageSource, type PaperDocument } from '../documents/paperDocument';
import { ignoring, stageFile, takeBytes } from './outbox';

export async function renderPdf(document: PaperDocument): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html: pageSource(document),
    ...PAPER_SIZES[document.paper],
    // iOS reads these, and Android the page's own @page rule.
    margins: { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN },
    // Android would follow the system's font size.
    textZoom: 100,
  });
  return takeBytes(new File(uri));
}

/** Prints the PDF and not its HTML, since `printAsync` has no `textZoom`. */
export async function openPrintDialog(document: PaperDocument): Promise<void> {
  const { uri } = stageFile(safeFileName(document.title, 'pdf'), await renderPdf(document));
  await printAsync({ uri }).catch(ignoring('ERR_PRINT_INCOMPLETE'));
}
