import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Stack, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { formatTimeRange } from '../../measurements';
import type { ConditionTexts } from '../../snapshotText';
import type { PanelProps } from './ChartPanel';

interface HourStepperProps extends PanelProps {
  texts: ConditionTexts;
  timeZone: string;
}

export function HourStepper({ frame, onSelectTime, texts, timeZone }: HourStepperProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { day, selectedHour } = frame;
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('weather.chart.previousHour')}
        disabled={selectedHour.startMs <= day.startMs}
        onPress={() => onSelectTime(selectedHour.startMs - 1)}
      />
      <Stack fill aria-live="polite">
        <Text variant="subheading" align="center" testID="weather-selected-hour">
          {formatTimeRange(formatter, selectedHour, timeZone)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('weather.chart.hourDetail', texts)}
        </Text>
      </Stack>
      <IconButton
        icon={ChevronRight}
        label={t('weather.chart.nextHour')}
        disabled={selectedHour.endMs >= day.endMs}
        onPress={() => onSelectTime(selectedHour.endMs)}
      />
    </Row>
  );
}
