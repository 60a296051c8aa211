import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard(item: Item): ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualised list of cards that fills its parent. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      // A record added at the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.md },
  gap: { height: 10 },
});
