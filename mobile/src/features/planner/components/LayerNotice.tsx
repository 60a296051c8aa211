import { LAYER_IDS } from '@vencejo/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLayer } from '../../airspace';
import type { PlannerMap } from '../hooks/usePlannerMap';
import { MapNotice } from './MapNotice';

/** Says why the map may show fewer zones than there are, so that an empty map never looks clear. */
export function LayerNotice({ map: { outlines, visibleLayers } }: { map: PlannerMap }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = LAYER_IDS.length - visibleLayers.length;

  if (outlines.isIncomplete)
    return <MapNotice tone="warning" message={t('planner.layers.incomplete')} />;
  if (outlines.isStale) return <MapNotice tone="warning" message={t('planner.layers.stale')} />;
  if (outlines.layersNeedingZoom.length > 0) {
    const layers = outlines.layersNeedingZoom.map(describeLayer).join(', ');
    return <MapNotice icon={ZoomIn} message={t('planner.layers.zoomInToSee', { layers })} />;
  }
  if (hiddenCount === 0) return null;
  return (
    <MapNotice icon={EyeOff} message={t('planner.layers.hiddenCount', { count: hiddenCount })} />
  );
}
