import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, FieldMessage, Row, Stack, Text } from '../../../components/ui';
import { useUser } from '../../../store';
import { spacing } from '../../../theme';
import { SIGNING_STEPS } from '../formSections';
import type { Prefill } from '../hooks/usePrefill';

export function SignStep({ prefill }: { prefill: Prefill }): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <>
      <Stack gap="xs">
        <Button
          compact
          variant="tinted"
          icon={Mail}
          label={t('permits.mailSummary')}
          disabled={prefill.status !== 'ready'}
          onPress={() => prefill.status === 'ready' && prefill.mailSummary()}
        />
        <FieldMessage
          hint={
            prefill.status === 'offline'
              ? t('common.needsConnection')
              : t('permits.mailHint', { email })
          }
        />
      </Stack>
      <Stack gap="md">
        {SIGNING_STEPS.map((step, index) => (
          <Row key={step} gap="md" align="flex-start">
            <Row justify="center" style={styles.stepNumber}>
              <Badge tone="accent" label={String(index + 1)} />
            </Row>
            <Text>{t(`permits.signing.${step}`)}</Text>
          </Row>
        ))}
      </Stack>
      <FieldMessage hint={t('permits.guidance')} />
    </>
  );
}

const styles = StyleSheet.create({ stepNumber: { minWidth: spacing.xl } });
