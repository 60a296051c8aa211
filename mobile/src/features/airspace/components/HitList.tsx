import { APPLICABILITIES, isApplyingHit, listLayerGaps } from '@vencejo/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../../components/ui';
import type { AirspaceResult } from '../airspaceResult';
import { SourceNotice } from './DataStatus';
import { SideView } from './SideView';
import { ZoneCards } from './ZoneCards';

function hasDataGap({ isStale, layers, hits }: AirspaceResult): boolean {
  return (
    isStale ||
    listLayerGaps(layers).length > 0 ||
    hits.some(hit => hit.uncertainties?.includes('groundUnknown'))
  );
}

/** The detail behind a `VerdictBanner`. It does not scroll itself. */
export function HitList({ result }: { result: AirspaceResult }): ReactNode {
  const { t } = useTranslation();
  const { hits, refresh } = result;
  return (
    <Stack testID="hit-list" gap="lg">
      {refresh && !result.isLoading && hasDataGap(result) && (
        <Button
          compact
          variant="secondary"
          icon={RefreshCw}
          label={t('airspace.checkAgain')}
          onPress={refresh}
        />
      )}
      <SideView hits={hits} maxHeightM={result.maxHeightM} />
      {result.verdict === 'no_published_restriction' && (
        <Text color="textSecondary">{t('airspace.unmappedRules')}</Text>
      )}
      {APPLICABILITIES.map(applies => {
        const zones = hits.filter(hit => hit.applies === applies);
        if (zones.length === 0) return null;
        return (
          <Stack key={applies} testID={`hits-${applies}`} gap="sm">
            <Text variant="subheading" role="heading">
              {t(`airspace.applies.${applies}`)}
            </Text>
            <ZoneCards
              zones={zones}
              timeZone={result.timeZone}
              isInitiallyOpen={isApplyingHit({ applies })}
            />
          </Stack>
        );
      })}
      <SourceNotice layers={result.layers} />
    </Stack>
  );
}
