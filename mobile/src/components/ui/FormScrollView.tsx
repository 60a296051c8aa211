import { useEffect, useRef } from 'react';
import type { ReactNode, RefObject } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Leaves room for the hint or error beneath a field. */
const FIELD_CLEARANCE = spacing.xxl;

function revealFocusedField(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !viewport?.contains(field)) return;
  const hiddenHeight =
    field.getBoundingClientRect().bottom +
    FIELD_CLEARANCE -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}

/**
 * Keeps the focused field in view when the keyboard shortens the scroll view, which iOS does not
 * do for multiline fields. Its controls respond to the first tap while the keyboard is open.
 */
export function FormScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);
  return <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...props} />;
}
