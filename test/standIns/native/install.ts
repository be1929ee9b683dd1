// The libraries that make, pick and share files. Each stand-in refuses what the library's native source refuses.
import { resetPhone } from './phone';

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./fileSystem'));
jest.mock('expo-print/build/ExponentPrint', () => require('./print'));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('expo-document-picker', () => require('./documentPicker'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('react-native-view-shot', () => require('./viewShot'));

beforeEach(resetPhone);
