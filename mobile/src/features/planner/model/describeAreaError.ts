import {
  computeAreaM2,
  MAX_POLYGON_AREA_M2,
  MAX_RADIUS_M,
  MAX_VERTEX_COUNT,
  MIN_RADIUS_M,
} from '@vencejo/core';
import type { AreaError, FlightArea } from '@vencejo/core';
import { i18n } from '../../../i18n';
import type { Formatter } from '../../../i18n';

export function describeAreaError(
  error: AreaError,
  area: FlightArea,
  formatter: Formatter,
): string {
  return i18n.t(`planner.areaErrors.${error}`, {
    area: formatter.formatArea(computeAreaM2(area)),
    maxArea: formatter.formatArea(MAX_POLYGON_AREA_M2),
    minRadius: formatter.formatDistance(MIN_RADIUS_M),
    maxRadius: formatter.formatDistance(MAX_RADIUS_M),
    maxVertexCount: formatter.formatNumber(MAX_VERTEX_COUNT),
  });
}
