import type { LonLat, ZoneFeature } from '@vencejo/core';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drawing } from '../../../../map/shared/drawing';
import type { Camera, DeviceFix, MapInsets, PageMessage } from '../../../../map/shared/messages';
import { useDevice } from '../../../device';
import type { MapFrameHandle } from '../../../device';
import { LOCALES, useLanguage } from '../../../i18n';
import { MapChannel } from '../model/MapChannel';

export type MapCanvasHandle = Pick<MapChannel, 'changeZoom'>;

interface MapCanvasProps {
  ref: Ref<MapCanvasHandle>;
  /** The map moves whenever this object changes identity. */
  camera: Camera;
  insets: MapInsets;
  drawing: Drawing;
  selectedIndex: number | null;
  isValid: boolean;
  zones: readonly ZoneFeature[];
  deviceFix: DeviceFix | null;
  inspectedPoint: LonLat | null;
  onMessage(message: PageMessage): void;
}

export function MapCanvas({
  ref,
  camera,
  insets: { top, bottom },
  drawing,
  selectedIndex,
  isValid,
  zones,
  deviceFix,
  inspectedPoint,
  onMessage,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const locale = LOCALES[useLanguage()];
  const { MapFrame } = useDevice();
  const frameRef = useRef<MapFrameHandle>(null);
  const [channel] = useState(() => new MapChannel(data => frameRef.current?.postMessage(data)));

  useImperativeHandle(ref, () => channel, [channel]);
  useEffect(
    () => channel.setState({ type: 'configure', locale, insets: { top, bottom } }),
    [channel, locale, top, bottom],
  );
  useEffect(() => channel.setState({ type: 'moveCamera', camera }), [channel, camera]);
  useEffect(
    () => channel.setState({ type: 'setDrawing', drawing, selectedIndex }),
    [channel, drawing, selectedIndex],
  );
  useEffect(() => channel.setState({ type: 'setValidity', isValid }), [channel, isValid]);
  useEffect(
    () => channel.setState({ type: 'setMarkers', deviceFix, inspectedPoint }),
    [channel, deviceFix, inspectedPoint],
  );
  useEffect(() => channel.setZones(zones), [channel, zones]);

  function handleFrameMessage(data: string): void {
    const message = channel.receiveMessage(data);
    if (message) onMessage(message);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapFrame
        ref={frameRef}
        accessibilityLabel={t('planner.map.label')}
        onMessage={handleFrameMessage}
      />
    </View>
  );
}
