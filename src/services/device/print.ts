import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { safeFileName } from '../../../domain/fileName';
import { PAPER_MARGIN, PAPER_SIZES } from '../../../domain/paper';
import { t } from '../../i18n/i18n';
import { pageSource, type PaperDocument } from '../documents/paperDocument';
import { fromBase64 } from './base64';
import { discardTemporary, ignoring, stageFile } from './outbox';

export async function renderPdf(document: PaperDocument): Promise<Uint8Array> {
  const { uri, base64, numberOfPages } = await printToFileAsync({
    // Android takes its margins from the page's @page rule. iOS takes `margins`, and could add the rule's to them.
    html: pageSource(document, { pageRule: Platform.OS !== 'ios' }),
    margins: { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN },
    ...PAPER_SIZES[document.paper],
    // Android would follow the system's font size.
    textZoom: 100,
    // Expo Go on Android cannot read the file that is written.
    base64: true,
  });
  discardTemporary(uri);
  // Both systems report success when their engine gave nothing.
  if (!base64 || numberOfPages === 0) throw new Error(t('documents:emptyPdf'));
  return fromBase64(base64);
}

/** Prints the PDF and not its HTML, since `printAsync` has no `textZoom`. Only iOS tells of a cancelled dialog. */
export async function openPrintDialog(document: PaperDocument): Promise<boolean> {
  const { uri } = stageFile(safeFileName(document.title, 'pdf'), await renderPdf(document));
  return (await printAsync({ uri }).then(() => true, ignoring('ERR_PRINT_INCOMPLETE'))) ?? false;
}
