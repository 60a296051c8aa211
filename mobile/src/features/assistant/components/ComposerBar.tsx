import { MAX_QUESTION_LENGTH } from '@vencejo/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Banner, FieldMessage, Icon, Row, Touchable } from '../../../components/ui';
import { describeError } from '../../../i18n';
import { colors, maxFontScales, radii, sizes, spacing, typography } from '../../../theme';
import { LimitNotice } from '../../plans';
import type { Composer } from '../hooks/useComposer';

interface ComposerBarProps {
  composer: Composer;
  isOnline: boolean;
}

/** At most one notice, so that the conversation keeps some room above an open keyboard. */
function ComposerNotice({ composer, isOnline }: ComposerBarProps): ReactNode {
  const { t } = useTranslation();
  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOff}
        title={t('common.needsConnection')}
        message={t('assistant.offline')}
      />
    );
  }
  if (!composer.error) return <LimitNotice limit="questions" />;
  return (
    <Banner
      tone="danger"
      message={describeError(composer.error)}
      action={{ label: t('common.retry'), onPress: () => composer.sendQuestion(composer.draft) }}
    />
  );
}

export function ComposerBar({ composer, isOnline }: ComposerBarProps): ReactNode {
  const { t } = useTranslation();
  const { draft, isPending, isTooLong, canSend } = composer;
  return (
    <>
      <ComposerNotice composer={composer} isOnline={isOnline} />
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('assistant.field')}
          placeholder={t('assistant.field')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={maxFontScales.input}
          readOnly={isPending}
          value={isPending ? '' : draft}
          onChangeText={composer.changeDraft}
          style={styles.input}
        />
        <Touchable
          aria-label={t('assistant.send')}
          disabled={!canSend}
          onPress={() => composer.sendQuestion(draft)}
          style={[styles.send, !canSend && styles.sendDisabled]}
        >
          <Icon icon={ArrowUp} size={22} color={canSend ? 'textInverse' : 'textSecondary'} />
        </Touchable>
      </Row>
      {isTooLong && (
        <FieldMessage error={t('validation.tooLong', { limit: MAX_QUESTION_LENGTH })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.md,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    color: colors.text,
  },
  send: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.accent },
  sendDisabled: { backgroundColor: colors.border },
});
