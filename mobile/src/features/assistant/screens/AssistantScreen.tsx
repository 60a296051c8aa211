import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDiscardGuard, useIsOnline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import { useComposer } from '../hooks/useComposer';
import { useHistory } from '../hooks/useHistory';
import { AssistantScreenView } from './AssistantScreen.view';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>): ReactNode {
  const [flightId, setFlightId] = useState(route.params?.flightId ?? null);
  const flight = useRecord('flight', flightId);
  const history = useHistory();
  const composer = useComposer(flight?.id ?? null);
  const isOnline = useIsOnline();
  useDiscardGuard(composer.draft.trim() !== '' && !composer.isPending);
  return (
    <AssistantScreenView
      flight={flight}
      history={history}
      composer={composer}
      isOnline={isOnline}
      onSelectFlight={setFlightId}
    />
  );
}
