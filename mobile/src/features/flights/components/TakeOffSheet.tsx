import { createWeatherSnapshot } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice } from '../../../components/common';
import { Button, Sheet, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import type { RecordPatch } from '../../../store';
import { AirspaceChangeNotice, VerdictBanner } from '../../airspace';
import { BriefingSummary, buildBriefingRows, useBriefing } from '../../briefing';

/** On a weak signal the pilot may start after this long, on data that is labelled with its age. */
const REFRESH_TIMEOUT_MS = 6000;

interface TakeOffSheetProps {
  flight: Flight;
  /** Receives the result of the check, for the flight to store. */
  onStart(checkFields: RecordPatch<'flight'>): Promise<void>;
  onClose(): void;
}

/** Checks the flight for the present moment, which may differ from its planned start. */
export function TakeOffSheet({ flight, onStart, onClose }: TakeOffSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const briefing = useBriefing(
    useMemo(() => ({ ...flight, plannedStart: new Date(nowMs).toISOString() }), [flight, nowMs]),
  );
  const { airspace, forecast } = briefing;
  const [isRefreshing, setIsRefreshing] = useState(true);

  const refreshData = useEffectEvent(() =>
    Promise.allSettled([airspace.refresh?.(), forecast.refresh()]),
  );
  useEffect(() => {
    const timer = setTimeout(() => setIsRefreshing(false), REFRESH_TIMEOUT_MS);
    void refreshData().then(() => setIsRefreshing(false));
    return () => clearTimeout(timer);
  }, []);

  function startFlight(): Promise<void> {
    const startWeatherSnapshot = createWeatherSnapshot(forecast.weather, briefing.weatherFlight);
    return onStart({
      ...(airspace.isLoading ? {} : airspace.flightFields),
      startWeatherSnapshot,
      briefingSnapshot: briefing.findings,
    });
  }

  return (
    <Sheet
      title={t('flights.takeOff.title')}
      onClose={onClose}
      footer={
        <Button label={t('flights.takeOff.confirm')} loading={isRefreshing} onPress={startFlight} />
      }
    >
      <Text color="textSecondary">
        {t(isRefreshing ? 'briefing.checking' : 'flights.takeOff.hint')}
      </Text>
      <AirspaceChangeNotice changes={airspace.changes} />
      <VerdictBanner result={airspace} />
      <BriefingSummary
        rows={buildBriefingRows(briefing, formatter).filter(row => row.topic !== 'airspace')}
      />
      <GuidanceNotice />
    </Sheet>
  );
}
