// The native half of expo-print.
import { randomUUID } from 'node:crypto';

import { isAndroid, pathOf, put, read, refusal, SYSTEM_CACHE } from './disk';
import { makeFile, openFile } from './madeFiles';
import { phone } from './phone';

/** The user has asked the system for larger text. */
const SYSTEM_TEXT_ZOOM = 130;

function lookOf({ html, width = 612, height = 792, margins, textZoom = SYSTEM_TEXT_ZOOM }) {
  const ruleMargin = Number(html.match(/@page[^}]*margin: (\d+)pt/)?.[1] ?? 0);
  const [, body] = html.split('<body>');
  return {
    width,
    height,
    // Android ignores the option. iOS is taken at its worst, where WebKit adds the rule's margin to it.
    margins: ['top', 'right', 'bottom', 'left'].map((side) => ruleMargin + ((!isAndroid && margins?.[side]) || 0)),
    textZoom: isAndroid ? textZoom : 100,
    text: body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '),
    // Neither engine loads a local file.
    pictures: [...body.matchAll(/<img[^>]* src="data:[^,]*,([^"]*)"/g)].map(([, base64]) => atob(base64)),
  };
}

export default {
  async printToFileAsync(options) {
    const fault = phone.nextPdf;
    phone.nextPdf = undefined;
    if (fault && fault !== 'empty') throw fault;
    const pdf = fault ? Buffer.of() : makeFile('pdf', lookOf(options));
    return {
      uri: put(`${SYSTEM_CACHE}/Print/${randomUUID()}.pdf`, pdf),
      // Android's count is a guess from the page's height, and never 0.
      numberOfPages: fault && !isAndroid ? 0 : 1,
      base64: options.base64 ? pdf.toString('base64') : null,
    };
  },
  async print(options) {
    phone.printed.push(options.uri ? openFile('pdf', read(pathOf(options.uri))) : lookOf({ html: options.html }));
    if (phone.cancelsPrinting && !isAndroid) throw refusal('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  },
};
