import type { FlightFilter } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../../hooks';
import { useLogbook } from '../hooks/useLogbook';
import { LogbookView } from './LogbookScreen.view';

export function LogbookScreen(): ReactNode {
  const navigation = useRootNavigation();
  const [filter, setFilter] = useState<FlightFilter>({});
  const logbook = useLogbook(filter);
  return (
    <LogbookView
      logbook={logbook}
      filter={filter}
      onChangeFilter={setFilter}
      onOpenFlight={flightId => navigation.navigate('FlightDetails', { flightId })}
      onPlanFlight={() => navigation.navigate('Planner')}
      onExport={() => navigation.navigate('Reports', { kind: 'logbook' })}
    />
  );
}
