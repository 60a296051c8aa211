import { useLayoutEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { connectQueryManagers } from './src/api/queryClient';
import { ErrorBoundary } from './src/components/common';
import { DialogHost, ToastHost } from './src/components/ui';
import { DeviceContext } from './src/device';
import type { Device } from './src/device';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { SessionContext } from './src/session';
import { SessionManager } from './src/session/SessionManager';
import { PaperThemeProvider } from './src/theme/PaperThemeProvider';

interface AppProps {
  device: Device;
  apiUrl: string;
}

export function App({ device, apiUrl }: AppProps): ReactNode {
  const [sessionManager] = useState(() => new SessionManager(device, apiUrl));

  useLayoutEffect(() => {
    connectQueryManagers(device.connectivity);
    void i18n.changeLanguage(device.getLanguage());
    void sessionManager.restoreSession();
  }, [device, sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <DeviceContext value={device}>
            <SessionContext value={sessionManager}>
              <PaperThemeProvider>
                <StatusBar barStyle="dark-content" />
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <DialogHost />
                <ToastHost />
              </PaperThemeProvider>
            </SessionContext>
          </DeviceContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
