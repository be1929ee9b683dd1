// Phones only. A browser draws the picture from HTML, in print.web.ts.
import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { takeBytes } from './outbox';

/** A laid-out view as a PNG of its own size in pixels. */
export async function captureView(view: View): Promise<Uint8Array> {
  // Without useRenderInContext, iOS reports success with a blank picture on a tall view. It cannot resize.
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
  // iOS gives a bare path.
  return takeBytes(new File(path.startsWith('/') ? `file://${path}` : path));
}
