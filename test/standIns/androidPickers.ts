// The native half of Android's date and time dialogs. The library's own JavaScript runs as it is.
const mockDialog = () => ({ __esModule: true, default: { open: jest.fn(), dismiss: jest.fn() } });

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockDialog());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockDialog());

/** What opens the dialog for `date` or `time`. A test gives it the user's answer. */
export const androidDialog = (mode) =>
  mode === 'date'
    ? require('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker').default.open
    : require('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker').default.open;
