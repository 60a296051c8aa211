import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, TabHeader } from '../components/common';
import { DoubleTapGuard, LoadingState } from '../components/ui';

interface LayoutProps {
  children: ReactNode;
  options: { title?: string };
}

/** Shown while a screen's store hooks wait for the history. */
function HistoryFallback({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <LoadingState label={t('logbook.loading')} />
    </Screen>
  );
}

function GuardedScreen({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <>
      <Suspense fallback={<HistoryFallback header={<Header title="" />} />}>{children}</Suspense>
      {isFocused && <DoubleTapGuard />}
    </>
  );
}

export function renderStackLayout({ children }: LayoutProps): ReactElement {
  return <GuardedScreen>{children}</GuardedScreen>;
}

export function renderTabLayout({ children, options }: LayoutProps): ReactElement {
  const header = <TabHeader title={options.title} />;
  return <Suspense fallback={<HistoryFallback header={header} />}>{children}</Suspense>;
}
