import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { createQueryClient } from '../api/queryClient';
import { FailureScreen, Logo } from '../components/common';
import { Stack } from '../components/ui';
import { DeviceContext, useDevice } from '../device';
import { AirspaceProvider } from '../features/airspace';
import { AttachmentsProvider } from '../features/attachments';
import { usePlanActivation } from '../features/plans';
import { useReminderScheduling } from '../features/reminders';
import { i18n } from '../i18n';
import { ActiveAccountContext, useSessionManager, useSessionState } from '../session';
import type { ActiveAccount } from '../session/SessionManager';
import { useHistoryPreload, useProfile, useTeamStorageCleanup } from '../store';
import { useAutoSync } from '../sync/useAutoSync';
import { SignedInStack, SignedOutStack } from './stacks';
import type { RootStackParams } from './types';
import { useDeepLinks } from './useDeepLinks';

function AccountNavigator(): ReactNode {
  const navigation = useNavigationContainerRef<RootStackParams>();
  const { language } = useProfile();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useHistoryPreload();
  useReminderScheduling();
  usePlanActivation();
  useTeamStorageCleanup();
  useDeepLinks(navigation);
  return (
    <NavigationContainer ref={navigation}>
      <SignedInStack />
    </NavigationContainer>
  );
}

/** Everything below is created for one account and discarded when its session ends. */
function AccountScope({ account }: { account: ActiveAccount }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const device = useDevice();
  const { storage, files } = account.sessionStorage;
  const sessionDevice = useMemo(() => ({ ...device, storage, files }), [device, storage, files]);
  useAutoSync(account);
  return (
    <ActiveAccountContext value={account}>
      <DeviceContext value={sessionDevice}>
        <QueryClientProvider client={queryClient}>
          <AirspaceProvider>
            <AttachmentsProvider>
              <AccountNavigator />
            </AttachmentsProvider>
          </AirspaceProvider>
        </QueryClientProvider>
      </DeviceContext>
    </ActiveAccountContext>
  );
}

export function RootNavigator(): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSessionState();
  switch (session.status) {
    case 'restoring':
      return (
        <Stack fill align="center" justify="center">
          <Logo />
        </Stack>
      );
    case 'restoreFailed':
      return <FailureScreen onRetry={() => sessionManager.restoreSession()} />;
    case 'signedOut':
      return (
        <NavigationContainer>
          <SignedOutStack />
        </NavigationContainer>
      );
    case 'signedIn':
      return <AccountScope key={session.account.store.userId} account={session.account} />;
  }
}
