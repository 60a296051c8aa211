import type { AssistantExchange } from '@vencejo/core';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { History } from '../hooks/useHistory';
import { Exchange, PendingExchange } from './Exchange';
import { HistoryStatus } from './HistoryStatus';

interface ConversationProps {
  history: History;
  pendingQuestion: string | null;
}

/** Inverted, so that older pages and the keyboard do not move the latest message. */
export function Conversation({ history, pendingQuestion }: ConversationProps): ReactNode {
  const listRef = useRef<FlatList<AssistantExchange>>(null);
  const listHeight = useRef(0);
  const latestId = history.exchanges[0]?.id;
  const revealedId = useRef(latestId);

  useEffect(() => {
    if (pendingQuestion) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  /** A new answer that is taller than the list is shown from its start, where its verdicts are. */
  function revealExchange(id: string, height: number): void {
    if (id !== latestId || id === revealedId.current) return;
    revealedId.current = id;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, height - listHeight.current),
      animated: false,
    });
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={history.exchanges}
      keyExtractor={exchange => exchange.id}
      renderItem={({ item }) => (
        <View onLayout={event => revealExchange(item.id, event.nativeEvent.layout.height)}>
          <Exchange exchange={item} />
        </View>
      )}
      ListHeaderComponent={
        pendingQuestion ? <PendingExchange question={pendingQuestion} /> : undefined
      }
      ListFooterComponent={<HistoryStatus history={history} />}
      onEndReached={history.loadOlder}
      onLayout={event => {
        listHeight.current = event.nativeEvent.layout.height;
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
