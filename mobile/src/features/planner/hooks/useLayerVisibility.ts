import { useQuery, useQueryClient } from '@tanstack/react-query';
import { LAYER_IDS } from '@vencejo/core';
import type { LayerId } from '@vencejo/core';
import { useMemo } from 'react';
import { useDevice } from '../../../device';
import { getAccountPath, useUser } from '../../../store';

export interface LayerVisibility {
  visibleLayers: LayerId[];
  setLayerVisible(layer: LayerId, isVisible: boolean): Promise<void>;
}

/** The layers that the map draws, remembered per account. The check always uses all of them. */
export function useLayerVisibility(): LayerVisibility {
  const { storage } = useDevice();
  const queryClient = useQueryClient();
  const storageKey = getAccountPath(useUser().id, 'hiddenLayers');
  const { data: hiddenLayers } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await storage.getItem(storageKey))?.split(',') ?? [],
    staleTime: Infinity,
  });
  const visibleLayers = useMemo(
    () => LAYER_IDS.filter(layer => !hiddenLayers?.includes(layer)),
    [hiddenLayers],
  );

  function setLayerVisible(changedLayer: LayerId, isVisible: boolean): Promise<void> {
    const nextHiddenLayers = LAYER_IDS.filter(layer =>
      layer === changedLayer ? !isVisible : !visibleLayers.includes(layer),
    );
    queryClient.setQueryData([storageKey], nextHiddenLayers);
    return storage.setItem(storageKey, nextHiddenLayers.join(','));
  }

  return { visibleLayers, setLayerVisible };
}
