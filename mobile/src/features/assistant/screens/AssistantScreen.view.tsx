import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Header, Screen } from '../../../components/common';
import { ComposerBar } from '../components/ComposerBar';
import { ContextPicker } from '../components/ContextPicker';
import { Conversation } from '../components/Conversation';
import { HistoryStatus } from '../components/HistoryStatus';
import { Welcome } from '../components/Welcome';
import type { Composer } from '../hooks/useComposer';
import type { History } from '../hooks/useHistory';

interface AssistantScreenViewProps {
  flight: Flight | undefined;
  history: History;
  composer: Composer;
  isOnline: boolean;
  onSelectFlight(flightId: string | null): void;
}

export function AssistantScreenView({
  flight,
  history,
  composer,
  isOnline,
  onSelectFlight,
}: AssistantScreenViewProps): ReactNode {
  const { t } = useTranslation();
  const question = composer.draft.trim();
  return (
    <Screen
      scrollable={false}
      header={
        <>
          <Header title={t('assistant.title')} />
          <ContextPicker flight={flight} onChange={onSelectFlight} />
        </>
      }
      footer={<ComposerBar composer={composer} isOnline={isOnline} />}
    >
      {history.exchanges.length > 0 || composer.isPending ? (
        <Conversation history={history} pendingQuestion={composer.isPending ? question : null} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <HistoryStatus history={history} />
          {!history.isLoading && (
            <Welcome
              hasFlight={flight !== undefined}
              // A suggestion would replace what the pilot has typed.
              showsSuggestions={isOnline && question === ''}
              onAsk={composer.sendQuestion}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
