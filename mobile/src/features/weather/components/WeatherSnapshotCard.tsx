import type { WeatherSnapshot } from '@vencejo/core';
import type { ReactNode } from 'react';
import { Card, Divider } from '../../../components/ui';
import { ConditionsSummary } from './ConditionsSummary';
import { WeatherSources } from './WeatherSources';

interface WeatherSnapshotCardProps {
  snapshot: WeatherSnapshot;
  timeZone: string;
  /** Says when the snapshot was taken. */
  title: string;
}

export function WeatherSnapshotCard({
  snapshot,
  timeZone,
  title,
}: WeatherSnapshotCardProps): ReactNode {
  return (
    <Card testID="weather-snapshot">
      <ConditionsSummary snapshot={snapshot} subtitle={title} timeZone={timeZone} />
      <Divider />
      <WeatherSources updatedAt={snapshot.updatedAt} timeZone={timeZone} />
    </Card>
  );
}
