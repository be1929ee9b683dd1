// Phones only. A browser draws the picture from HTML, in print.web.ts.
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { fromBase64 } from './base64';

/** A laid-out view as a PNG of its own size in pixels. It is not taken as a file, which Expo Go may not read. */
export async function captureView(view: View): Promise<Uint8Array> {
  // Without useRenderInContext, iOS reports success with a blank picture on a tall view. It cannot resize.
  return fromBase64(await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }));
}
