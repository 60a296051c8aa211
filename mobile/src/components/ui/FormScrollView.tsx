import { useRef } from 'react';
import type { ReactNode, RefObject } from 'react';
import { ScrollView } from 'react-native';
import type { FocusEvent, HostInstance, LayoutChangeEvent, ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Leaves room for the hint or error beneath a field. */
const FIELD_CLEARANCE = spacing.xl;

function scrollToField(scrollView: ScrollView, field: HostInstance): void {
  const viewport = scrollView.getNativeScrollRef();
  if (!viewport) return;
  const hiddenHeight =
    field.getBoundingClientRect().bottom +
    FIELD_CLEARANCE -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0)
    scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight, animated: false });
}

/**
 * Keeps the focused field in view when the keyboard shortens the scroll view. Its controls respond
 * to the first tap while the keyboard is open.
 */
export function FormScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const focusedField = useRef<HostInstance | null>(null);
  const previousHeight = useRef(0);

  function handleFocus(event: FocusEvent): void {
    // Events bubble out of a sheet, whose fields must not scroll the screen behind it.
    event.stopPropagation();
    focusedField.current = event.target;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeight.current && scrollRef.current && focusedField.current)
      scrollToField(scrollRef.current, focusedField.current);
    previousHeight.current = layout.height;
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onFocus={handleFocus}
      onBlur={() => (focusedField.current = null)}
      onLayout={handleLayout}
    />
  );
}
