import { type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { FieldScrollerContext } from './fieldScroller';

interface FieldState {
  isFocused: boolean;
  isInvalid: boolean;
}

/** Returns the props of a field's outer view, with which its `ScrollContent` keeps it visible. */
export function useFieldScrolling({ isFocused, isInvalid }: FieldState): {
  ref: RefObject<View | null>;
  onLayout(): void;
} {
  const scroller = useContext(FieldScrollerContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    const field = fieldRef.current;
    if (!scroller || !field || !isFocused) return undefined;
    scroller.focusedFields.add(field);
    scroller.revealFocusedField();
    return () => void scroller.focusedFields.delete(field);
  }, [scroller, isFocused]);

  useEffect(() => {
    const field = fieldRef.current;
    if (!scroller || !field || !isInvalid) return undefined;
    scroller.invalidFields.add(field);
    return () => void scroller.invalidFields.delete(field);
  }, [scroller, isInvalid]);

  return {
    ref: fieldRef,
    // A focused field grows when it gains a line of text or an error.
    onLayout() {
      if (isFocused) scroller?.revealFocusedField();
    },
  };
}
