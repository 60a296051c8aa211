import { SIGN_IN_CODE_LENGTH } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button, Stack, Text, TextField } from '../../../components/ui';
import { useNow } from '../../../hooks';

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  sentAtMs: number;
  isVerifying: boolean;
  errorMessage?: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({
  email,
  sentAtMs,
  isVerifying,
  errorMessage,
  onSubmit,
  onResend,
  onBack,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const secondsUntilResend = Math.ceil((sentAtMs + RESEND_DELAY_MS - useNow(1000)) / 1000);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code && !isVerifying)
      void onSubmit(digits);
  }

  return (
    <Screen
      background="surface"
      header={<Header title={t('auth.signIn')} onBack={onBack} />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          loading={isVerifying}
          onPress={() => onSubmit(code)}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="display" role="heading">
          {t('auth.codeTitle')}
        </Text>
        <Text color="textSecondary">{t('auth.codeHint', { email })}</Text>
      </Stack>
      <TextField
        autoFocus
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={errorMessage}
        onChangeText={handleChangeText}
      />
      {secondsUntilResend > 0 ? (
        <Text color="textSecondary" align="center">
          {t('auth.resendIn', { seconds: secondsUntilResend })}
        </Text>
      ) : (
        <Button compact variant="text" label={t('auth.resend')} onPress={onResend} />
      )}
    </Screen>
  );
}
