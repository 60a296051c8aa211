import { getKpLevel, KP_SLOT_MS, kpSlotSchema, WEATHER_LIMITS } from '@vencejo/core';
import type { KpSlot } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { Stack, Text } from '../../../../components/ui';
import { colors, tones } from '../../../../theme';
import type { Tone } from '../../../../theme';
import { WEATHER_APPEARANCES } from '../../appearance';
import { ChartPanel } from './ChartPanel';
import type { PanelProps } from './ChartPanel';
import type { ChartScale } from './geometry';
import { Legend } from './Legend';
import { ChartLabel } from './marks';
import type { MarkStyle } from './marks';

const BAR_GAP = 4;
/** A narrower or lower bar has no room for its number. */
const MIN_LABELLED_BAR_SIZE = 12;

function getBarStyle(source: KpSlot['source'], tone: Tone): MarkStyle {
  const { foreground } = tones[tone];
  return {
    observed: { fill: foreground, stroke: foreground },
    forecast: { fill: foreground, fillOpacity: 0.08, stroke: foreground },
    outlook: { fill: 'none', stroke: foreground, strokeDasharray: [2, 2] },
  }[source];
}

function KpBar({ slot, scale }: { slot: KpSlot; scale: ChartScale }): ReactNode {
  const startMs = Date.parse(slot.start);
  const x = scale.getX(startMs) + BAR_GAP / 2;
  const width = scale.getX(startMs + KP_SLOT_MS) - x - BAR_GAP / 2;
  const roundedKp = Math.round(slot.kp);
  const height = Math.max(2, scale.getY(0) - scale.getY(roundedKp));
  const level = getKpLevel(slot.kp);
  const tone = level ? WEATHER_APPEARANCES[level].tone : 'neutral';
  const labelColor = slot.source === 'observed' ? colors.textInverse : tones[tone].foreground;
  return (
    <G>
      <Rect
        x={x}
        y={scale.getY(0) - height}
        width={width}
        height={height}
        rx={2}
        {...getBarStyle(slot.source, tone)}
      />
      {Math.min(width, height) >= MIN_LABELLED_BAR_SIZE && (
        <ChartLabel x={x + width / 2} y={scale.getY(0) - 3} textAnchor="middle" fill={labelColor}>
          {String(roundedKp)}
        </ChartLabel>
      )}
    </G>
  );
}

interface KpPanelProps extends PanelProps {
  slots: KpSlot[];
  /** The selected hour's Kp. */
  value: string;
}

export function KpPanel({ slots, ...panel }: KpPanelProps): ReactNode {
  const { t } = useTranslation();
  const sources = kpSlotSchema.shape.source.options.filter(source =>
    slots.some(slot => slot.source === source),
  );
  const legendItems = sources.map(source => ({
    label: t(`weather.kpSource.${source}`),
    style: getBarStyle(source, 'neutral'),
  }));
  return (
    <Stack gap="xs">
      <ChartPanel
        {...panel}
        kind="kp"
        title={t('weather.label.kpIndex')}
        legend={<Legend items={legendItems} />}
        height={84}
        domain={[0, Math.max(WEATHER_LIMITS.highKp, ...slots.map(slot => slot.kp)) + 1]}
        limits={[
          { value: WEATHER_LIMITS.cautionKp, color: colors.warning },
          { value: WEATHER_LIMITS.highKp },
        ]}
        renderSeries={scale =>
          slots.map(slot => <KpBar key={slot.start} slot={slot} scale={scale} />)
        }
      />
      {sources.includes('outlook') && (
        <Text variant="caption" color="textSecondary">
          {t('weather.chart.outlookNote')}
        </Text>
      )}
    </Stack>
  );
}
