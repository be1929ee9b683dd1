import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** What NativeWind puts in this platform's bundle, from `compileStyles.js`. */
export const compiledStyles = () =>
  new Function(`return ${readFileSync(join(process.env.COMPILED_STYLES, `${Platform.OS}.js`), 'utf8')}`)();
