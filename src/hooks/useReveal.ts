import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

const MARGIN = 16;

type Measurable = Pick<View, 'measureLayout'>;

/** Scrolls a form just far enough to show a part of it. It does so by itself for the field that the keyboard covers. */
export function useReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((part: Measurable | null) => {
    if (!contentRef.current) return;
    part?.measureLayout(contentRef.current, (_left, partTop, _width, partHeight) => {
      const { top, height } = viewport.current;
      const showingItsEnd = Math.max(top, partTop + partHeight + MARGIN - height);
      // Of a part taller than the window, the end is shown, where its error is.
      const y =
        partHeight + 2 * MARGIN > height
          ? partTop + partHeight + MARGIN - height
          : Math.min(showingItsEnd, partTop - MARGIN);
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, []);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => reveal(TextInput.State.currentlyFocusedInput()));
    return () => shown.remove();
  }, [reveal]);

  const tracking: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  };

  return { scrollRef, contentRef, tracking, reveal };
}

export interface Revealer {
  reveal: (part: Measurable | null) => void;
  /** The first field that the latest Save refused. Each refusal is a new object. */
  refusal?: { path: string };
}

export const RevealerContext = createContext<Revealer>({ reveal: () => undefined });
