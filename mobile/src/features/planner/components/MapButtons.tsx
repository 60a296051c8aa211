import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton, Stack } from '../../../components/ui';
import { radii } from '../../../theme';
import { floatingStyles } from './floatingStyles';

/** Shorter screens need the room for the map, and zoom by pinch and double tap. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 720;

interface MapButtonsProps {
  onChangeZoom(delta: number): void;
  onLocate(): unknown;
  /** Absent unless a polygon is being drawn. */
  onClearPolygon?(): void;
}

export function MapButtons({ onChangeZoom, onLocate, onClearPolygon }: MapButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Stack gap="sm" style={floatingStyles.passThrough}>
      {onClearPolygon && (
        <IconButton
          floating
          icon={Trash}
          label={t('planner.clearPolygon')}
          onPress={onClearPolygon}
        />
      )}
      {height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
        <Stack style={[floatingStyles.surface, styles.zoom]}>
          <IconButton icon={Plus} label={t('planner.map.zoomIn')} onPress={() => onChangeZoom(1)} />
          <IconButton
            icon={Minus}
            label={t('planner.map.zoomOut')}
            onPress={() => onChangeZoom(-1)}
          />
        </Stack>
      )}
      <IconButton
        floating
        icon={LocateFixed}
        color="accent"
        label={t('planner.location.action')}
        onPress={onLocate}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ zoom: { borderRadius: radii.pill } });
