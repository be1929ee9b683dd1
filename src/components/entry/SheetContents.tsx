import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Child } from '../../../domain/records/child';
import type { EntryStart } from '../../store/entrySheet';
import EntryEditor from './EntryEditor';
import TypeChooser from './TypeChooser';

interface SheetContentsProps {
  child: Child;
  form?: EntryStart;
  open: boolean;
}

/** The app's only gestures and animations are the sheet's, so their libraries load with it. */
export default function SheetContents({ child, form, open }: SheetContentsProps) {
  return (
    <GestureHandlerRootView>
      {form ? <EntryEditor start={form} open={open} /> : <TypeChooser child={child} open={open} />}
    </GestureHandlerRootView>
  );
}
