import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';
import { TabHeader } from './Header';
import { Logo } from './Logo';
import { Screen } from './Screen';

export function FailureScreen({ onRetry }: { onRetry(): unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={<Logo />} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
