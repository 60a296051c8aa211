import { doBboxesIntersect, formatCoordinates, getAreaBbox, LAYER_IDS } from '@vencejo/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { describeLayer } from '../../airspace';
import type { AreaEditor } from '../hooks/useAreaEditor';
import type { DeviceLocation } from '../hooks/useDeviceLocation';
import type { PlannerMap } from '../hooks/usePlannerMap';
import { describeAreaError } from '../model/describeAreaError';
import { DEFAULT_RADIUS_M } from '../model/drawingArea';
import { MapNotice } from './MapNotice';
import type { MapNoticeProps } from './MapNotice';

interface MapNoticesProps {
  editor: AreaEditor;
  location: Pick<DeviceLocation, 'status' | 'fix'>;
  map: PlannerMap;
  onShowArea(): void;
}

function getSelectionNotice({
  drawing,
  selectedIndex: index,
  dispatch,
}: AreaEditor): MapNoticeProps | null {
  if (drawing.shape !== 'polygon' || index === null) return null;
  const vertex = drawing.vertices[index];
  return {
    message: i18n.t('planner.hints.corner', {
      number: index + 1,
      coordinates: vertex && formatCoordinates(vertex),
    }),
    action: {
      label: i18n.t('common.delete'),
      onPress: () => dispatch({ type: 'edit', edit: { kind: 'deleteVertex', index } }),
    },
  };
}

function getProblemNotice(
  { editor: { area, error }, location: { fix }, map: { viewport }, onShowArea }: MapNoticesProps,
  formatter: Formatter,
): MapNoticeProps | null {
  if (!area) return null;
  if (error) return { tone: 'danger', message: describeAreaError(error, area, formatter) };
  // The verdict is for the area, and must not be taken for the part of the map in view.
  if (viewport && !doBboxesIntersect(getAreaBbox(area), viewport.bbox)) {
    const action = { label: i18n.t('planner.showArea'), onPress: onShowArea };
    return { tone: 'warning', message: i18n.t('planner.hints.offScreen'), action };
  }
  if (fix && area.coordinates === fix.coordinates && fix.accuracyM > DEFAULT_RADIUS_M) {
    const accuracy = formatter.formatDistance(fix.accuracyM);
    return { tone: 'warning', message: i18n.t('planner.location.coarse', { accuracy }) };
  }
  return null;
}

/** The next step of a drawing that is not finished. */
function getStepNotice({ editor, location }: MapNoticesProps): MapNoticeProps | null {
  const { tool, area, dispatch } = editor;
  if (tool === 'polygon') {
    if (!area) return { message: i18n.t('planner.hints.startPolygon') };
    const finishPolygon = (): void => dispatch({ type: 'selectTool', tool: 'zones' });
    return {
      message: i18n.t('planner.hints.extendPolygon'),
      action: { label: i18n.t('common.done'), onPress: finishPolygon },
    };
  }
  if (tool === 'zones' || area) return null;
  const isLocating = location.status === 'locating';
  return {
    message: i18n.t(isLocating ? 'planner.location.locating' : 'planner.hints.placeCircle'),
  };
}

function getGestureHint({ tool, undoStack }: AreaEditor): MapNoticeProps | null {
  if (tool === 'zones') return { message: i18n.t('planner.hints.zones') };
  return undoStack.length === 0 ? { message: i18n.t('planner.hints.moveCircle') } : null;
}

/** A map without zones must not look clear when its data is missing or old. */
function getDataNotice({ outlines }: PlannerMap): MapNoticeProps | null {
  const statuses = Object.values(outlines.layers).map(layer => layer.status);
  if (outlines.isIncomplete || statuses.includes('unavailable'))
    return { tone: 'warning', message: i18n.t('planner.layers.incomplete') };
  const isStale = outlines.isStale || statuses.includes('stale');
  return isStale ? { tone: 'warning', message: i18n.t('planner.layers.stale') } : null;
}

function getLayerNotice({ outlines, visibleLayers }: PlannerMap): MapNoticeProps | null {
  if (outlines.layersNeedingZoom.length > 0) {
    const layers = outlines.layersNeedingZoom.map(describeLayer).join(', ');
    return { icon: ZoomIn, message: i18n.t('planner.layers.zoomInToSee', { layers }) };
  }
  const count = LAYER_IDS.length - visibleLayers.length;
  if (count === 0) return null;
  return { icon: EyeOff, message: i18n.t('planner.layers.hiddenCount', { count }) };
}

/** At most one notice each about the drawing, the data and the layers; otherwise a gesture hint. */
export function MapNotices(props: MapNoticesProps): ReactNode {
  const formatter = useFormatter();
  const { editor, map } = props;
  const notices = [
    getSelectionNotice(editor) ?? getProblemNotice(props, formatter) ?? getStepNotice(props),
    getDataNotice(map),
    getLayerNotice(map),
  ];
  const visibleNotices = notices.some(Boolean) ? notices : [getGestureHint(editor)];
  return visibleNotices.map((notice, index) => notice && <MapNotice key={index} {...notice} />);
}
