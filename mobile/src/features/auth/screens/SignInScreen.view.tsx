import { LANGUAGES, signInRequestSchema } from '@vencejo/core';
import type { Language } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo, Screen, SkyHero } from '../../../components/common';
import { FormTextField, useSchemaForm } from '../../../components/form';
import { Banner, Button, ChipGroup, Stack, Text } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks';
import { styles } from './SignInScreen.styles';

interface SignInViewProps {
  initialEmail: string;
  language: Language;
  hasSessionExpired: boolean;
  isVerifying: boolean;
  errorMessage?: string;
  onChangeLanguage(language: Language): void;
  onSubmit(email: string): Promise<void>;
}

export function SignInView(props: SignInViewProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(signInRequestSchema, {
    email: props.initialEmail,
  });
  const { runAction: submitForm, isPending } = useExclusiveAction(
    handleSubmit(({ email }) => props.onSubmit(email)),
  );
  return (
    <Screen
      background="surface"
      footer={
        <Button
          label={t('auth.sendCode')}
          loading={isPending || props.isVerifying}
          onPress={submitForm}
        />
      }
    >
      <SkyHero style={styles.hero}>
        <Logo color="textInverse" />
      </SkyHero>
      <Stack gap="xs">
        <Text variant="display" role="heading">
          {t('auth.headline')}
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </Stack>
      {props.hasSessionExpired && <Banner message={t('auth.sessionExpired')} />}
      {props.errorMessage && <Banner tone="danger" message={props.errorMessage} />}
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ChipGroup
        hideLabel
        label={t('auth.profile.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`auth.languages.${value}`) }))}
        value={props.language}
        onChange={props.onChangeLanguage}
      />
    </Screen>
  );
}
