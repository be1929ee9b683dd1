import 'react-native-gesture-handler/jestSetup';

import { compiledStyles } from './compiledStyles';
import './standIns/androidPickers';
import './standIns/native/install';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `foodallergydiary:/${path}`,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// NativeWind skips its own set-up under test, which would leave every `className` without a style.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(compiledStyles());

// Hermes lacks these, so code that leans on them must fail here too.
for (const name of ['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'PluralRules']) delete Intl[name];

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
