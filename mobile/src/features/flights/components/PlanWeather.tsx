import {
  addDays,
  createNotamProbe,
  getLocalDate,
  isExemptFromUrbanNotice,
  toInstant,
  URBAN_NOTICE_DAYS,
} from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useNow } from '../../../hooks';
import { BetterTimes, WeatherCard } from '../../weather';
import type { FlightPlan } from '../hooks/useFlightPlan';

export function PlanWeather({ plan: { editor, briefing } }: { plan: FlightPlan }): ReactNode {
  const { geometry: area, maxHeightM } = editor.editedFlight;
  const { airspace, forecast, weatherFlight, operation, timeZone } = briefing;
  const { hits } = airspace;

  const hasCurrentNotams =
    airspace.covered && !airspace.isLoading && airspace.layers.notams?.status === 'fresh';
  const hasNotamRestriction = useMemo(
    () => (hasCurrentNotams ? createNotamProbe(hits, { area, maxHeightM }) : null),
    [hasCurrentNotams, hits, area, maxHeightM],
  );

  const firstNotifiableDate = addDays(getLocalDate(useNow(), timeZone), URBAN_NOTICE_DAYS);
  const needsNotice =
    operation.isUrban && !isExemptFromUrbanNotice(operation.drone, operation.category);

  return (
    <WeatherCard state={forecast} flight={weatherFlight} timeZone={timeZone}>
      {!airspace.isLoading && (
        <BetterTimes
          weather={forecast.weather}
          flight={weatherFlight}
          timeZone={timeZone}
          hasNotamRestriction={hasNotamRestriction}
          earliestStart={
            needsNotice ? toInstant(firstNotifiableDate, '00:00', timeZone) : undefined
          }
          onSelect={plannedStart => editor.setFields({ plannedStart })}
        />
      )}
    </WeatherCard>
  );
}
