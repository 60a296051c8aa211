import type { AssistantAnswer, AssistantExchange } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GuidanceNotice } from '../../../components/common';
import { Card, Divider, Icon, Row, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { FlightCheckSummary } from './FlightCheckSummary';

const BULLET = '• ';
const ORIGIN_ICONS: Record<AssistantAnswer['origin'], LucideIcon> = {
  model: Sparkles,
  notes: BookOpen,
  none: SearchX,
};

function QuestionBubble({ text }: { text: string }): ReactNode {
  return (
    <Stack style={styles.question}>
      <Text selectable color="textInverse">
        {text}
      </Text>
    </Stack>
  );
}

function Paragraph({ text }: { text: string }): ReactNode {
  if (!text.startsWith(BULLET)) return <Text selectable>{text}</Text>;
  return (
    <Row align="flex-start">
      <Text aria-hidden color="textSecondary">
        {BULLET.trim()}
      </Text>
      <Stack fill>
        <Text selectable>{text.slice(BULLET.length)}</Text>
      </Stack>
    </Row>
  );
}

function Passage({ title, text }: AssistantAnswer['passages'][number]): ReactNode {
  return (
    <Stack gap="sm">
      {title !== null && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      {text.split(/\n+/).map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </Stack>
  );
}

function Provenance({ origin, sources }: Pick<AssistantAnswer, 'origin' | 'sources'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon icon={ORIGIN_ICONS[origin]} size={16} />
      <Stack fill gap="xs">
        <Text variant="captionStrong" color="textSecondary">
          {t(`assistant.origins.${origin}`)}
        </Text>
        {sources.length > 0 && (
          <Text selectable variant="caption" color="textSecondary">
            {t('assistant.sources', { sources: sources.join(' · ') })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

/** Memoised, because the screen renders on every keystroke. */
export const Exchange = memo(function Exchange({
  exchange,
}: {
  exchange: AssistantExchange;
}): ReactNode {
  const formatter = useFormatter();
  const { question, at, flightCheck, passages, origin, sources } = exchange;
  return (
    <Stack gap="sm" style={styles.exchange}>
      <Text variant="caption" color="textSecondary" align="center">
        {formatter.formatDateTime(at)}
      </Text>
      <QuestionBubble text={question} />
      <Card testID="answer">
        {flightCheck && (
          <>
            <FlightCheckSummary check={flightCheck} checkedAt={at} />
            <Divider />
          </>
        )}
        {passages.map(passage => (
          <Passage key={passage.text} {...passage} />
        ))}
        <Divider />
        <Provenance origin={origin} sources={sources} />
        <GuidanceNotice />
      </Card>
    </Stack>
  );
});

export function PendingExchange({ question }: { question: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.exchange}>
      <QuestionBubble text={question} />
      <Card style={styles.pending}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textSecondary">{t('assistant.pending')}</Text>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
  pending: { alignSelf: 'flex-start', flexDirection: 'row', paddingVertical: spacing.md },
});
