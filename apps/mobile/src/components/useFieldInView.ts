import type { RefObject } from 'react';
import { useEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { Keyboard, TextInput } from 'react-native';

const ROOM_FOR_HINT = 48;

interface FieldInView {
  scroller: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref: RefObject<ScrollView | null> };
  content: RefObject<View | null>;
}

/** Scrolls to the field being typed in if the keyboard has covered it, which iOS leaves undone. */
export function useFieldInView(): FieldInView {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = Math.min(top, top + height + ROOM_FOR_HINT - shown.current.height);
          if (y > shown.current.top) ref.current?.scrollTo({ y });
        }
      );
    });
    return () => listener.remove();
  }, []);

  return useMemo(
    () => ({
      content,
      scroller: {
        ref,
        onLayout: ({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height),
        onScroll: ({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y),
      },
    }),
    []
  );
}
