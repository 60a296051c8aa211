import { getSiteTimeZone, parseWeatherSnapshot } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice } from '../../../components/common';
import { Banner, Section, Sheet } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { getStoredAirspace } from '../../airspace';
import { WeatherSnapshotCard } from '../../weather';
import { buildStoredBriefingRows } from '../briefingRows';
import type { BriefingTopic } from '../briefingRows';
import { AirspaceSheet } from './AirspaceSheet';
import { BriefingSummary } from './BriefingSummary';
import { FindingsSheet } from './FindingsSheet';

function StoredWeatherSheet({ flight, onClose }: { flight: Flight; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const timeZone = getSiteTimeZone(flight.geometry);
  const atStart = parseWeatherSnapshot(flight.startWeatherSnapshot);
  const atSubmit = parseWeatherSnapshot(flight.weatherSnapshot);
  return (
    <Sheet title={t('briefing.topics.weather')} onClose={onClose}>
      {atStart && (
        <WeatherSnapshotCard
          snapshot={atStart}
          timeZone={timeZone}
          title={t('flights.weatherAtStart')}
        />
      )}
      {atSubmit && (
        <WeatherSnapshotCard
          snapshot={atSubmit}
          timeZone={timeZone}
          title={t('flights.weatherAtSubmit')}
        />
      )}
      {!atStart && !atSubmit && <Banner tone="neutral" message={t('briefing.notRecorded')} />}
    </Sheet>
  );
}

/** The briefing as it stood when the flight was submitted or started. */
export function StoredBriefing({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [topic, setTopic] = useState<BriefingTopic | null>(null);
  const closeSheet = (): void => setTopic(null);
  return (
    <Section title={t('briefing.title')}>
      <BriefingSummary rows={buildStoredBriefingRows(flight, formatter)} onSelect={setTopic} />
      <GuidanceNotice />
      {topic === 'airspace' && (
        <AirspaceSheet result={getStoredAirspace(flight)} onClose={closeSheet} />
      )}
      {topic === 'weather' && <StoredWeatherSheet flight={flight} onClose={closeSheet} />}
      {(topic === 'drone' || topic === 'paperwork') && (
        <FindingsSheet
          topic={topic}
          findings={flight.briefingSnapshot?.[topic]}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
