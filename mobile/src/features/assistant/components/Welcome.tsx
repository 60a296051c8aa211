import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GuidanceNotice } from '../../../components/common';
import { IconCircle, ListCard, ListRow, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

const GENERAL_SUGGESTIONS = ['operatorRegistration', 'urban', 'airfields', 'kp'] as const;
const FLIGHT_SUGGESTIONS = ['risk', 'forecast', 'preFlight'] as const;

interface WelcomeProps {
  hasFlight: boolean;
  showsSuggestions: boolean;
  onAsk(question: string): unknown;
}

export function Welcome({ hasFlight, showsSuggestions, onAsk }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  const questions = (hasFlight ? FLIGHT_SUGGESTIONS : GENERAL_SUGGESTIONS).map(key =>
    t(`assistant.suggestions.${key}`),
  );
  return (
    <Stack gap="lg" style={styles.welcome}>
      <Stack gap="sm" align="center">
        <IconCircle icon={MessageCircle} size={48} />
        <Text variant="heading" role="heading" align="center">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('assistant.welcome.hint')}
        </Text>
      </Stack>
      {showsSuggestions && (
        <ListCard>
          {questions.map(question => (
            <ListRow key={question} title={question} onPress={() => onAsk(question)} />
          ))}
        </ListCard>
      )}
      <GuidanceNotice />
    </Stack>
  );
}

const styles = StyleSheet.create({ welcome: { padding: spacing.lg } });
