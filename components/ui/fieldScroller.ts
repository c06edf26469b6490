import { createContext } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/layout';

const FIELD_MARGIN = SPACING.md;

/** A vertical range in the coordinates of the scroll view's content. */
interface Bounds {
  top: number;
  bottom: number;
}

/** Keeps the fields of one scroll view visible. */
export interface FieldScroller {
  /** Each `Field` is a member of these sets while it is in that state. */
  focusedFields: Set<View>;
  invalidFields: Set<View>;
  setScrollView(scrollView: ScrollView | null): void;
  setScrollOffset(offset: number): void;
  /** When the keyboard or the footer shrinks the viewport, reveals the focused or invalid field. */
  setViewportHeight(height: number): void;
  revealFocusedField(): void;
  revealFirstInvalidField(): void;
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

function measureField(field: View, scrollView: ScrollView): Promise<Bounds> {
  return new Promise((resolve) => {
    // The typings omit getInnerViewRef, and measureLayout rejects getInnerViewNode's numeric handle.
    const content = (scrollView as ScrollView & { getInnerViewRef(): View }).getInnerViewRef();
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top: top - FIELD_MARGIN, bottom: top + height + FIELD_MARGIN }),
    );
  });
}

export function createFieldScroller(): FieldScroller {
  const focusedFields = new Set<View>();
  const invalidFields = new Set<View>();
  let mountedScrollView: ScrollView | null = null;
  let scrollOffset = 0;
  let viewportHeight = 0;

  /** Scrolls the shortest distance. A field that is taller than the viewport shows its top. */
  async function revealFirstField(fields: Set<View>): Promise<void> {
    const scrollView = mountedScrollView;
    if (!scrollView) return;
    const allBounds = await Promise.all(
      [...fields].map((field) => measureField(field, scrollView)),
    );
    const [bounds] = allBounds.sort((first, second) => first.top - second.top);
    if (!bounds) return;
    const offset = Math.min(bounds.top, Math.max(scrollOffset, bounds.bottom - viewportHeight));
    if (offset !== scrollOffset) scrollView.scrollTo({ y: Math.max(0, offset) });
  }

  return {
    focusedFields,
    invalidFields,
    setScrollView(scrollView) {
      mountedScrollView = scrollView;
    },
    setScrollOffset(offset) {
      scrollOffset = offset;
    },
    setViewportHeight(height) {
      const hasShrunk = height < viewportHeight;
      viewportHeight = height;
      if (hasShrunk) void revealFirstField(focusedFields.size > 0 ? focusedFields : invalidFields);
    },
    revealFocusedField: () => void revealFirstField(focusedFields),
    revealFirstInvalidField: () => void revealFirstField(invalidFields),
  };
}
