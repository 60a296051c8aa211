import { doBboxesIntersect, formatCoordinates, getAreaBbox } from '@vencejo/core';
import type { ReactNode } from 'react';
import type { Viewport } from '../../../../map/shared/messages';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import type { AreaEditor } from '../hooks/useAreaEditor';
import type { DeviceLocation } from '../hooks/useDeviceLocation';
import { describeAreaError } from '../model/describeAreaError';
import { DEFAULT_RADIUS_M } from '../model/drawingArea';
import { MapNotice } from './MapNotice';
import type { MapNoticeProps } from './MapNotice';

interface DrawingNoticeProps {
  editor: AreaEditor;
  location: Pick<DeviceLocation, 'status' | 'fix'>;
  viewport: Viewport | null;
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
  { editor: { area, error }, location: { fix }, viewport, onShowArea }: DrawingNoticeProps,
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

function getToolHint({ editor, location }: DrawingNoticeProps): MapNoticeProps | null {
  const { tool, area, undoStack, dispatch } = editor;
  if (tool === 'zones') return { message: i18n.t('planner.hints.zones') };
  if (tool === 'polygon') {
    if (!area) return { message: i18n.t('planner.hints.startPolygon') };
    const finishPolygon = (): void => dispatch({ type: 'selectTool', tool: 'zones' });
    return {
      message: i18n.t('planner.hints.extendPolygon'),
      action: { label: i18n.t('common.done'), onPress: finishPolygon },
    };
  }
  if (area) return undoStack.length === 0 ? { message: i18n.t('planner.hints.moveCircle') } : null;
  const isLocating = location.status === 'locating';
  return {
    message: i18n.t(isLocating ? 'planner.location.locating' : 'planner.hints.placeCircle'),
  };
}

/** The one thing that the pilot most needs to know about the drawing. */
export function DrawingNotice(props: DrawingNoticeProps): ReactNode {
  const formatter = useFormatter();
  const notice =
    getSelectionNotice(props.editor) ?? getProblemNotice(props, formatter) ?? getToolHint(props);
  return notice && <MapNotice {...notice} />;
}
