// react-native-view-shot.
import { randomUUID } from 'node:crypto';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import { isAndroid, pathOf, put, refusal, SYSTEM_CACHE } from './disk';
import { makeFile } from './madeFiles';

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

export async function captureRef({ props }, { format = 'png', result = 'tmpfile', useRenderInContext } = {}) {
  // A view that may be collapsed has no native view to capture.
  if (props.collapsable !== false) throw refusal('E_UNABLE_TO_SNAPSHOT', 'No view found with reactTag');
  const view = require('@testing-library/react-native').screen.getByTestId(props.testID, { hidden: true });
  const { width, backgroundColor } = StyleSheet.flatten(props.style);
  const drawn = (isAndroid || useRenderInContext) && {
    text: textOf(view),
    pictures: view.findAllByType(Image).map((picture) => atob(picture.props.source.uri.split(',')[1])),
  };
  const file = makeFile(format, { width: width * PixelRatio.get(), backgroundColor, ...drawn });
  if (result === 'base64') return file.toString('base64');
  const uri = put(`${SYSTEM_CACHE}/ReactNative-snapshot-image${randomUUID()}.${format}`, file);
  return isAndroid ? uri : pathOf(uri);
}
