import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves the field's label in view above it. */
const HEADROOM = 80;

interface ScrollRefs {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Props for a ScrollView that holds fields. When the keyboard shrinks it, iOS leaves the focused
 * field where it was, which may be out of sight. Android and browsers scroll to it by themselves.
 */
export function useFieldInView(): ScrollRefs {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const showing = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput() as View | null;
      if (!content.current) return;
      // It gives no answer for a field that is outside this content.
      field?.measureLayout(content.current, (_, y) =>
        ref.current?.scrollTo({ y: Math.max(0, y - HEADROOM) }),
      );
    });
    return () => showing.remove();
  }, []);
  return { ref, innerViewRef: content as RefObject<View> };
}
