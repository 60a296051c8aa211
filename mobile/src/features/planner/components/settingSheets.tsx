import {
  convertHeight,
  MAX_DURATION_MIN,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  OPEN_CATEGORY_MAX_HEIGHT_M,
} from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DateTimeField } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { UNIT_SYMBOLS, useFormatter } from '../../../i18n';
import type { AreaEditor } from '../hooks/useAreaEditor';
import type { PlanSettings } from '../hooks/usePlanSettings';
import { QuantitySheet } from './QuantitySheet';
import type { SettingSheetProps } from './QuantitySheet';

const RADIUS_RANGE = {
  min: MIN_RADIUS_M,
  max: MAX_RADIUS_M,
  step: 10,
  presets: [50, 100, 250, 500],
};
const HEIGHT_RANGE = { min: 1, step: 5, presets: [30, 45, 60, OPEN_CATEGORY_MAX_HEIGHT_M] };
const DURATION_RANGE = { min: 1, max: MAX_DURATION_MIN, step: 5, presets: [15, 30, 60, 120] };

type PlanSheetProps = SettingSheetProps & { settings: PlanSettings };

export function RadiusSheet({
  editor: { drawing, dispatch },
  ...sheet
}: SettingSheetProps & { editor: AreaEditor }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (drawing.shape !== 'circle') return null;
  return (
    <QuantitySheet
      {...sheet}
      title={t('planner.radius.title')}
      quantity={{
        ...RADIUS_RANGE,
        label: t('planner.radius.field'),
        value: drawing.radiusM,
        formatValue: radiusM => formatter.formatDistance(radiusM),
        onChange: radiusM => dispatch({ type: 'edit', edit: { kind: 'resizeCircle', radiusM } }),
      }}
    />
  );
}

export function HeightSheet({ settings, ...sheet }: PlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { heightUnit } = formatter.units;
  return (
    <QuantitySheet
      {...sheet}
      title={t('planner.height.title')}
      quantity={{
        ...HEIGHT_RANGE,
        label: t('planner.height.field', { unit: UNIT_SYMBOLS[heightUnit] }),
        value: settings.maxHeightM,
        max: settings.heightLimitM,
        unitFactor: convertHeight(1, heightUnit),
        formatValue: heightM => formatter.formatHeight(heightM),
        onChange: maxHeightM => settings.updateSettings({ maxHeightM }),
      }}
    >
      {settings.maxHeightM > OPEN_CATEGORY_MAX_HEIGHT_M && (
        <Banner
          tone="warning"
          message={t('planner.height.aboveOpenLimit', {
            limit: formatter.formatHeight(OPEN_CATEGORY_MAX_HEIGHT_M),
          })}
        />
      )}
    </QuantitySheet>
  );
}

export function TimeSheet({ settings, ...sheet }: PlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPast = Date.parse(settings.plannedStart) < useNow();
  return (
    <QuantitySheet
      {...sheet}
      title={t('planner.time.title')}
      quantity={{
        ...DURATION_RANGE,
        label: t('planner.time.duration'),
        value: settings.durationMin,
        formatValue: durationMin => formatter.formatDuration(durationMin),
        onChange: durationMin => settings.updateSettings({ durationMin }),
      }}
    >
      {isPast && <Banner tone="warning" message={t('planner.time.past')} />}
      <DateTimeField
        dateLabel={t('planner.time.date')}
        timeLabel={t('planner.time.start')}
        value={settings.plannedStart}
        timeZone={settings.timeZone}
        onChange={plannedStart => settings.updateSettings({ plannedStart })}
      />
    </QuantitySheet>
  );
}
