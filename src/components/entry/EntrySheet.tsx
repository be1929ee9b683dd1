import { useEffect, useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';

import { AFTER_LAUNCH_MS } from '../../config/launch';
import { rememberFocus } from '../../services/device/focus';
import { removeEntrySheet, useEntrySheet } from '../../store/entrySheet';
import { motionMs } from '../../theme/tokens';
import loadLater from '../shell/loadLater';
import { hiddenWhen } from '../ui/hiddenWhen';
import OutOfSight from '../ui/OutOfSight';

const SheetContents = loadLater(() => import('./SheetContents'));

/** The app's one entry sheet, over the screens that it is given. `openEntry` opens it. */
export default function EntrySheet({ children }: PropsWithChildren) {
  const { content, phase } = useEntrySheet();
  const open = phase === 'open';
  const restoreFocus = useRef<() => void>(undefined);

  useEffect(() => {
    const timer = setTimeout(SheetContents.preload, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);

  useLayoutEffect(() => {
    if (!open) return;
    restoreFocus.current = rememberFocus();
  }, [open]);

  useEffect(() => {
    // On opening too: a KeyboardAvoidingView knows nothing of a keyboard that was up before it.
    Keyboard.dismiss();
    if (open || phase === 'aside') return;
    restoreFocus.current?.();
    // By then it has slid away.
    const timer = setTimeout(removeEntrySheet, motionMs.usual);
    return () => clearTimeout(timer);
  }, [open, phase]);

  return (
    <>
      <View collapsable={false} className="flex-1" {...hiddenWhen(open)}>
        <OutOfSight when={open}>{children}</OutOfSight>
      </View>
      {content && (
        <View
          key={content.opening}
          pointerEvents={open ? 'auto' : 'none'}
          className="absolute inset-0"
          style={{ opacity: phase === 'aside' ? 0 : 1 }}
        >
          <OutOfSight when={!open}>
            <SheetContents child={content.child} form={content.form} open={open} />
          </OutOfSight>
        </View>
      )}
    </>
  );
}
