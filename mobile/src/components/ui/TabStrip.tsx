import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function TabStrip<Value>({ options, value, onChange }: TabStripProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  // With large text the tabs are wider than the screen.
  useEffect(() => {
    const offset = tabOffsets.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - spacing.xxxl) });
  }, [value]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onLayout={event => tabOffsets.current.set(option.value, event.nativeEvent.layout.x)}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
});
