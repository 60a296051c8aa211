import { useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useHardwareBack } from '../../hooks';
import { DoubleTapGuard, ProgressBar, Stack, Text } from '../ui';
import { Header } from './Header';
import { Screen } from './Screen';

interface WizardScreenProps extends PropsWithChildren {
  title: string;
  stepIndex: number;
  stepCount: number;
  stepTitle: string;
  stepHint: string;
  footer: ReactNode;
  /** Called by every back action after the first step. */
  onPreviousStep(): void;
}

export function WizardScreen({
  title,
  stepIndex,
  stepCount,
  stepTitle,
  stepHint,
  footer,
  onPreviousStep,
  children,
}: WizardScreenProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const onBack = stepIndex > 0 ? onPreviousStep : undefined;
  const stepLabel = t('common.step', { current: stepIndex + 1, total: stepCount });
  useHardwareBack(onBack);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <>
      <Screen
        background="surface"
        header={<Header title={title} onBack={onBack} />}
        footer={footer}
        scrollRef={scrollRef}
      >
        <Stack gap="sm">
          <ProgressBar label={stepLabel} fraction={(stepIndex + 1) / stepCount} />
          <Text variant="captionStrong" color="accent">
            {stepLabel}
          </Text>
        </Stack>
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {stepTitle}
          </Text>
          <Text color="textSecondary">{stepHint}</Text>
        </Stack>
        {children}
      </Screen>
      <DoubleTapGuard key={stepIndex} />
    </>
  );
}
