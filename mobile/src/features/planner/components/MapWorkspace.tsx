import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { AreaEditor } from '../hooks/useAreaEditor';
import type { DeviceLocation } from '../hooks/useDeviceLocation';
import type { PlannerMap } from '../hooks/usePlannerMap';
import type { PlanSite } from '../hooks/usePlanSite';
import { DrawingToolbar } from './DrawingToolbar';
import { floatingStyles } from './floatingStyles';
import { MapAttribution } from './MapAttribution';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasHandle } from './MapCanvas';
import { MapNotices } from './MapNotices';

interface MapWorkspaceProps {
  editor: AreaEditor;
  map: PlannerMap;
  site: PlanSite;
  location: DeviceLocation;
  topBar: ReactNode;
  /** The height of the collapsed sheet over the bottom of the map. */
  sheetHeight: number;
  onEditRadius(): void;
}

/** The map and the controls that float over it. */
export function MapWorkspace({
  editor,
  map,
  site,
  location,
  topBar,
  sheetHeight,
  onEditRadius,
}: MapWorkspaceProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const canClearPolygon = editor.tool === 'polygon' && editor.area !== null;

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        camera={site.camera}
        insets={{ top: topBarHeight, bottom: toolbarHeight + sheetHeight }}
        drawing={editor.drawing}
        selectedIndex={editor.selectedIndex}
        isValid={editor.error === null}
        zones={map.outlines.features}
        deviceFix={location.fix}
        inspectedPoint={map.inspectedPoint}
        onMessage={map.handleMessage}
      />
      <Stack
        fill
        style={[floatingStyles.passThrough, styles.overlay, { marginBottom: sheetHeight }]}
      >
        <Stack
          onLayout={event => setTopBarHeight(event.nativeEvent.layout.height)}
          style={[floatingStyles.passThrough, { paddingTop }]}
        >
          {topBar}
        </Stack>
        <Stack fill gap="xs" style={floatingStyles.passThrough}>
          <MapNotices editor={editor} location={location} map={map} onShowArea={site.showArea} />
          <Stack style={[floatingStyles.passThrough, styles.buttons]}>
            <MapButtons
              onChangeZoom={delta => canvasRef.current?.changeZoom(delta)}
              onLocate={() =>
                location.locateDevice(editor.area ? site.showPosition : site.goToPlace)
              }
              onClearPolygon={
                canClearPolygon ? () => editor.dispatch({ type: 'clearPolygon' }) : undefined
              }
            />
          </Stack>
        </Stack>
        <Stack
          onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}
          style={floatingStyles.passThrough}
        >
          <DrawingToolbar editor={editor} onEditRadius={onEditRadius} onShowArea={site.showArea} />
          <MapAttribution layers={map.outlines.layers} />
        </Stack>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.md },
  buttons: { position: 'absolute', right: 0, bottom: spacing.sm },
});
