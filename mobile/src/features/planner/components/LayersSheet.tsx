import { LAYER_IDS } from '@vencejo/core';
import type { LayerId } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import { GuidanceNotice } from '../../../components/common';
import { DividedList, Sheet, SwitchRow, Text } from '../../../components/ui';
import { layerColors } from '../../../theme';
import { describeLayer } from '../../airspace';
import type { PlannerMap } from '../hooks/usePlannerMap';

function LayerSwatch({ layer }: { layer: LayerId }): ReactNode {
  return (
    <Svg aria-hidden width={28} height={28}>
      <Rect
        x={1}
        y={1}
        width={26}
        height={26}
        rx={7}
        fill={layerColors[layer]}
        fillOpacity={0.18}
        stroke={layerColors[layer]}
        strokeWidth={1.5}
        strokeDasharray={layer === 'notams' ? '5 3' : undefined}
      />
    </Svg>
  );
}

/** The legend, with a switch for each layer. */
export function LayersSheet({ map, onClose }: { map: PlannerMap; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('planner.layers.title')} onClose={onClose}>
      <Text color="textSecondary">{t('planner.layers.hint')}</Text>
      <DividedList>
        {LAYER_IDS.map(layer => (
          <SwitchRow
            key={layer}
            leading={<LayerSwatch layer={layer} />}
            title={describeLayer(layer)}
            subtitle={
              map.outlines.layersNeedingZoom.includes(layer)
                ? t('planner.layers.needsZoom')
                : t(`airspace.layerHints.${layer}`)
            }
            value={map.visibleLayers.includes(layer)}
            onChange={isVisible => map.setLayerVisible(layer, isVisible)}
          />
        ))}
      </DividedList>
      <GuidanceNotice />
      <Text variant="caption" color="textSecondary">
        {t('planner.map.credits')}
      </Text>
    </Sheet>
  );
}
