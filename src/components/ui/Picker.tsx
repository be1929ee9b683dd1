import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from './Button';
import { pickedValue, pickerOptions } from './pickerDates';
import PickerFace, { type PickerProps } from './PickerFace';
import Tap from './Tap';
import Txt from './Txt';

/** The iOS picker: wheels at the foot of the screen. Nothing changes until Done. */
export default function Picker(props: PickerProps) {
  const { mode, label, value, text, opensAt, onPick } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [turnedTo, setTurnedTo] = useState<string>();
  const close = () => setTurnedTo(undefined);

  function open() {
    Keyboard.dismiss();
    setTurnedTo(value ?? opensAt);
  }

  return (
    <>
      <Tap aria-label={label} aria-valuetext={text} onPress={open}>
        <PickerFace {...props} />
      </Tap>
      {turnedTo !== undefined && (
        <Modal
          transparent
          animationType="fade"
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={close}
        >
          <Pressable aria-hidden onPress={close} className="flex-1 bg-deep/80" />
          <View
            onAccessibilityEscape={close}
            className="items-center gap-2 bg-card px-5 pt-5"
            style={{ paddingBottom: bottom + 12 }}
          >
            <Txt variant="title" heading={2}>
              {label}
            </Txt>
            <DateTimePicker
              {...pickerOptions({ ...props, value: turnedTo })}
              display="spinner"
              themeVariant="dark"
              onValueChange={(_event, date) => setTurnedTo(pickedValue(mode, date))}
            />
            <View className="w-full max-w-form flex-row gap-2">
              <Button label={t('common:cancel')} onPress={close} className="flex-1" />
              <Button
                kind="main"
                label={t('common:done')}
                className="flex-1"
                onPress={() => {
                  onPick(turnedTo);
                  close();
                }}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
