import { createWeatherSnapshot } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice } from '../../../components/common';
import { Button, CheckRow, ListCard, Section, Sheet, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import type { RecordPatch } from '../../../store';
import { AirspaceChangeNotice, VerdictBanner } from '../../airspace';
import { BriefingSummary, buildBriefingRows, useBriefing } from '../../briefing';
import { useTakeOffChecklist } from '../../checklists';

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
  const checklist = useTakeOffChecklist(flight, briefing.operation);
  const [isRefreshing, setIsRefreshing] = useState(true);

  const refreshData = useEffectEvent(() =>
    Promise.allSettled([airspace.refresh?.(), forecast.refresh()]),
  );
  useEffect(() => {
    const timer = setTimeout(() => setIsRefreshing(false), REFRESH_TIMEOUT_MS);
    void refreshData().then(() => setIsRefreshing(false));
    return () => clearTimeout(timer);
  }, []);

  async function startFlight(): Promise<void> {
    await checklist.saveRun();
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
        <>
          {!checklist.isEveryItemDone && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('flights.takeOff.checksHint')}
            </Text>
          )}
          <Button
            label={t('flights.takeOff.confirm')}
            loading={isRefreshing}
            disabled={!checklist.isEveryItemDone}
            onPress={startFlight}
          />
        </>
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
      {checklist.uncoveredItems.length > 0 && (
        <Section title={t('flights.takeOff.checksTitle')}>
          <ListCard>
            {checklist.uncoveredItems.map(item => (
              <CheckRow
                key={item.code}
                title={item.text}
                value={item.checked}
                onChange={checked => checklist.setItemChecked(item, checked)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <GuidanceNotice />
    </Sheet>
  );
}
