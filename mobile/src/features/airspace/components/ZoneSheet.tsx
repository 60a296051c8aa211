import { ageLayerStates, findZonesAtPoint, getSiteTimeZone, isAreaCovered } from '@vencejo/core';
import type { CircleArea, LonLat } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, Sheet, Stack, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { colors } from '../../../theme';
import { getDataTimestamp, hasTooOldLayer } from '../airspaceResult';
import { describeLayerGaps } from '../descriptions';
import { useAreaZones } from '../hooks/useAreaZones';
import { DataTimestamp, SourceNotice } from './DataStatus';
import { ZoneCards } from './ZoneCards';

/** More zones than this start collapsed, so that all their names fit on the screen. */
const MAX_OPEN_ZONE_COUNT = 2;

interface ZoneSheetProps {
  point: LonLat;
  onClose(): void;
}

/** Lists every zone over a tapped point, at full precision and in all layers, hidden or not. */
export function ZoneSheet({ point, onClose }: ZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const area = useMemo(
    (): CircleArea => ({ type: 'Point', coordinates: point, radiusM: 0 }),
    [point],
  );
  const { index, layers: servedLayers, isLoading, isUnconfirmed } = useAreaZones(area);
  const zones = useMemo(() => findZonesAtPoint(index, point), [index, point]);
  const layers = ageLayerStates(servedLayers, useNow());
  const caveats = isAreaCovered(area) ? describeLayerGaps(layers) : [t('airspace.outsideCoverage')];

  return (
    <Sheet title={t('airspace.zonesHere')} onClose={onClose}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      ) : (
        <Stack gap="sm">
          {caveats.length > 0 && <Banner tone="neutral" message={caveats.join(' ')} />}
          {zones.length + caveats.length === 0 && <Text>{t('airspace.noZonesHere')}</Text>}
          <ZoneCards
            zones={zones}
            timeZone={getSiteTimeZone(area)}
            isInitiallyOpen={zones.length <= MAX_OPEN_ZONE_COUNT}
          />
          <DataTimestamp
            updatedAt={getDataTimestamp(layers)}
            isStale={isUnconfirmed || hasTooOldLayer(layers)}
          />
        </Stack>
      )}
      <SourceNotice layers={layers} />
    </Sheet>
  );
}
