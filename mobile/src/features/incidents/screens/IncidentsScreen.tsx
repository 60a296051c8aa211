import { sortIncidentsNewestFirst } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useRecords } from '../../../store';
import { IncidentsView } from './IncidentsScreen.view';

export function IncidentsScreen({ navigation }: ScreenProps<'Incidents'>): ReactNode {
  const records = useRecords('incident');
  const incidents = useMemo(() => sortIncidentsNewestFirst(records), [records]);
  return (
    <IncidentsView
      incidents={incidents}
      onAdd={() => navigation.navigate('IncidentForm')}
      onOpen={incidentId => navigation.navigate('IncidentDetail', { incidentId })}
    />
  );
}
