import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow } from '../../../components/ui';
import type { BriefingRow, BriefingTopic } from '../briefingRows';

interface BriefingSummaryProps {
  rows: BriefingRow[];
  onSelect?(topic: BriefingTopic): void;
}

export function BriefingSummary({ rows, onSelect }: BriefingSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard testID="briefing">
      {rows.map(({ topic, level, summary, appearance }) => (
        <ListRow
          key={topic}
          {...appearance}
          title={t(`briefing.topics.${topic}`)}
          subtitle={summary}
          emphasizeSubtitle={level !== 'clear'}
          badge={
            topic !== 'airspace' &&
            (level === 'high' || level === 'caution') && (
              <Badge label={t(`briefing.levels.${level}`)} tone={appearance.tone} />
            )
          }
          onPress={onSelect && (() => onSelect(topic))}
        />
      ))}
    </ListCard>
  );
}
