import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow } from '../../../components/ui';
import { WEATHER_APPEARANCES } from '../../weather';
import type { BriefingRow, BriefingTopic } from '../briefingRows';

interface BriefingSummaryProps {
  rows: BriefingRow[];
  onSelect?(topic: BriefingTopic): void;
}

export function BriefingSummary({ rows, onSelect }: BriefingSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard testID="briefing">
      {rows.map(({ topic, level, summary }) => (
        <ListRow
          key={topic}
          {...WEATHER_APPEARANCES[level]}
          title={t(`briefing.topics.${topic}`)}
          subtitle={summary}
          trailing={
            (level === 'high' || level === 'caution') && (
              <Badge label={t(`briefing.levels.${level}`)} tone={WEATHER_APPEARANCES[level].tone} />
            )
          }
          onPress={onSelect && (() => onSelect(topic))}
        />
      ))}
    </ListCard>
  );
}
