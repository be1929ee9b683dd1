import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard } from 'react-native';

import { currentRegion } from '../../i18n/region';
import { pickedValue, pickerOptions } from './pickerDates';
import PickerFace, { type PickerProps } from './PickerFace';
import Tap from './Tap';

/** The dialog is opened by a call, since the library's component opens it again on every render. */
export default function Picker(props: PickerProps) {
  function open() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...pickerOptions(props),
      is24Hour: currentRegion().uses24Hours,
      onValueChange: (_event, date) => props.onPick(pickedValue(props.mode, date)),
    });
  }
  return (
    <Tap aria-label={props.label} aria-valuetext={props.text} onPress={open}>
      <PickerFace {...props} />
    </Tap>
  );
}
