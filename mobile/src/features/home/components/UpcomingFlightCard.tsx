import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { buildBriefingRows, useBriefing } from '../../briefing';
import { FlightCard } from '../../flights';

/** Carries the live airspace verdict, and a badge for each other briefing row that is not clear. */
export function UpcomingFlightCard({
  flight,
  onPress,
}: {
  flight: Flight;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const rows = buildBriefingRows(useBriefing(flight), useFormatter());
  return (
    <FlightCard flight={flight} onPress={onPress}>
      <Row wrap gap="xs">
        {rows
          .filter(({ topic, level }) => topic === 'airspace' || level !== 'clear')
          .map(({ topic, summary, appearance }) => (
            <Badge
              key={topic}
              {...appearance}
              label={topic === 'airspace' ? summary : t(`briefing.topics.${topic}`)}
            />
          ))}
      </Row>
    </FlightCard>
  );
}
