import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { findLimitViolation, getUsageMonth, userSchema } from '@vencejo/core';
import type { Account, PlanId, Usage } from '@vencejo/core';
import type { InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { I18nextProvider } from 'react-i18next';
import { createLocalBilling } from '../../../dev/billing/localBilling';
import { parseLocalReceipt } from '../../../dev/billing/localReceipt';
import { ApiError } from '../../src/api/errors';
import { DeviceContext } from '../../src/device';
import type { Device } from '../../src/device';
import { LimitNotice, useLimitGate, useReportClaim } from '../../src/features/plans';
import { PlansScreen } from '../../src/features/plans/screens/PlansScreen';
import { i18n } from '../../src/i18n';
import type { RootStackParams } from '../../src/navigation/types';
import { ActiveAccountContext } from '../../src/session';
import { SessionManager } from '../../src/session/SessionManager';
import { createMemoryDevice } from '../support/memoryDevice';

interface Scenario {
  plan?: PlanId;
  used?: Partial<Usage['used']>;
  hasBilling?: boolean;
  isOffline?: boolean;
}

const Stack = createNativeStackNavigator<RootStackParams>();

function buildAccount({ plan = 'free', used }: Scenario): Account {
  return {
    user: userSchema.parse({
      id: randomUUID(),
      email: 'ana@example.test',
      plan,
      teamId: null,
      role: null,
      createdAt: new Date().toISOString(),
    }),
    usage: {
      used: { drones: 0, flights: 0, reports: 0, questions: 0, storage: 0, seats: 0, ...used },
      resetsAt: getUsageMonth(Date.now()).resetsAt,
    },
  };
}

/** Stands in for `GET /sync`, `POST /billing/verify` and `POST /reports`. */
function answerRequest(account: Account, { url, data }: InternalAxiosRequestConfig) {
  if (url === '/sync')
    return {
      records: [],
      cursor: 'end',
      more: false,
      reset: null,
      checkpoint: account.user.id,
      account,
    };
  if (url === '/billing/verify') {
    account.user.plan = parseLocalReceipt(JSON.parse(data).receipt)!.plan;
    return account;
  }
  const violation = findLimitViolation(account.user.plan, {
    limit: 'reports',
    used: account.usage.used.reports,
    amount: 1,
    nowMs: Date.now(),
  });
  if (violation) throw new ApiError('plan_limit', 'The report limit is reached', 402, violation);
  return account;
}

async function openAccount(device: Device, scenario: Scenario) {
  const serverAccount = buildAccount(scenario);
  const sessionManager = new SessionManager(device, '');
  await sessionManager.signIn({ token: 'token', user: serverAccount.user });
  const session = sessionManager.state.getState();
  if (session.status !== 'signedIn') throw new Error(`The session is ${session.status}`);
  const { api, sync } = session.account;
  api.http.defaults.adapter = async config => ({
    config,
    data: answerRequest(serverAccount, config),
    status: 200,
    statusText: 'OK',
    headers: {},
  });
  if (!(await sync.syncNow())) throw sync.status.getState().error;
  if (scenario.isOffline) api.http.defaults.adapter = () => Promise.reject(new Error('Offline'));
  return session.account;
}

/** Renders a screen that uses the limit hooks, in a stack with Plans, and returns those hooks. */
export async function renderPlans(scenario: Scenario) {
  const device = createMemoryDevice();
  if (scenario.hasBilling !== false) device.billing = createLocalBilling(device.storage);
  const account = await openAccount(device, scenario);
  // A finite `gcTime` leaves a timer that keeps Jest running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false },
      mutations: { gcTime: Infinity },
    },
  });
  await i18n.changeLanguage('en');

  let hooks: ReturnType<typeof useLimitGate> & { claimReport: ReturnType<typeof useReportClaim> };
  function CallerScreen() {
    hooks = { ...useLimitGate(), claimReport: useReportClaim() };
    return <LimitNotice limit="flights" />;
  }

  render(
    <I18nextProvider i18n={i18n}>
      <DeviceContext value={device}>
        <ActiveAccountContext value={account}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Reports" component={CallerScreen} />
                <Stack.Screen name="Plans" component={PlansScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </ActiveAccountContext>
      </DeviceContext>
    </I18nextProvider>,
  );
  return hooks!;
}
