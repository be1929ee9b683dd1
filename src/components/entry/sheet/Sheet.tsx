import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDismissKey } from '../../../hooks/useDismissKey';
import { useKeyboardFrame, useRoomAboveKeyboard } from '../../../hooks/useKeyboard';
import { takesPress } from '../../../services/device/secondTap';
import { motionMs, widths } from '../../../theme/tokens';
import { hiddenWhen } from '../../ui/hiddenWhen';

const SLIDE = { duration: motionMs.quick, easing: Easing.out(Easing.cubic) };

// The library does not follow a container that shrinks to less than its snap point. So the sheet always fills its
// container, and the layout sizes that.
const WHOLE_CONTAINER = ['100%'];

const GAP_ABOVE = 12;
const HANDLE_HEIGHT = 20;

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} pointerEvents="none" className="rounded-t-sheet border-t border-line bg-sheet" />;
}

const handleHeight = (cramped: boolean) => (cramped ? 0 : HANDLE_HEIGHT);

function Handle() {
  const { cramped } = useKeyboardFrame();
  return (
    <View className="items-center overflow-hidden" style={{ height: handleHeight(cramped) }}>
      <View className="mt-3 h-1 w-8 rounded-full bg-edge" />
    </View>
  );
}

interface SheetProps {
  label: string;
  /** False slides it away. */
  open: boolean;
  /** Its height where the window has room, at the usual text size. */
  height: number;
  /** Asked for by Escape, Back, a tap outside or a drag down. Gives false to stay open. */
  onDismiss: () => Promise<boolean>;
  children: ReactNode;
}

export default function Sheet({ label, open, height, onDismiss, children }: SheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { bottom, cramped } = useKeyboardFrame();
  const room = useRoomAboveKeyboard();
  const { width, fontScale } = useWindowDimensions();
  const dismiss = () => void (open && onDismiss());
  useDismissKey(open, dismiss);

  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
    else sheet.current?.close();
  }, [open]);

  async function draggedAway() {
    if (open && !(await onDismiss())) sheet.current?.snapToIndex(0);
  }

  // It slides away by its own height, so it must not grow when the keyboard leaves with it.
  const laidOutHeight = useRef(0);
  const [leavingHeight, setLeavingHeight] = useState<number>();
  const top = insets.top + (cramped ? 0 : GAP_ABOVE);
  const side = Math.max(insets.left, insets.right, (width - widths.form) / 2);
  return (
    // The sheet's whole container gives way to the keyboard, so any text input works in it and Save stays in sight.
    <KeyboardAvoidingView behavior="padding" className="absolute inset-0 justify-end">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => takesPress(event) && dismiss()}
        className={`absolute inset-0 ${open ? 'bg-deep/80' : 'bg-transparent'}`}
      />
      <View
        pointerEvents="box-none"
        className="shrink"
        onLayout={({ nativeEvent }) => (laidOutHeight.current = nativeEvent.layout.height)}
        style={{
          height: leavingHeight ?? height * Math.max(1, fontScale) + insets.bottom,
          marginHorizontal: side,
          marginTop: top,
        }}
      >
        <BottomSheet
          ref={sheet}
          snapPoints={WHOLE_CONTAINER}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          // Room for dragging past the top would be room that a browser scrolls into when it shows a focused field.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          animationConfigs={SLIDE}
          backgroundComponent={Ground}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onAnimate={(_from, to) => setLeavingHeight(to === -1 ? laidOutHeight.current : undefined)}
          onClose={draggedAway}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            {...hiddenWhen(!open)}
            onAccessibilityEscape={dismiss}
            className="flex-1"
            // The library eases its content to a new height, and Save would be under the keyboard meanwhile.
            style={{ paddingBottom: bottom, maxHeight: room && room - top - handleHeight(cramped) }}
          >
            {children}
          </View>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}
