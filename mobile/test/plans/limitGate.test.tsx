import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BYTES_PER_MB } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { renderPlans } from './renderPlans';

const REPORT_CLAIM = { id: randomUUID(), kind: 'logbook' } as const;
const WAIT_OPTIONS = { timeout: 15_000 };

/** Starts `action` without awaiting it, and returns a mock that receives its result. */
async function startAction(action: () => Promise<unknown>) {
  const onResult = jest.fn();
  await act(async () => void action().then(onResult));
  return onResult;
}

function waitForResult(onResult: jest.Mock, expectedResult: unknown) {
  return waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult), WAIT_OPTIONS);
}

function findButton(name: string) {
  return screen.findByRole('button', { name, disabled: false }, WAIT_OPTIONS);
}

describe('LimitNotice', () => {
  test('warns about the last flight', async () => {
    await renderPlans({ used: { flights: 9 } });
    expect(screen.getByText('1 flight left this month')).toBeOnTheScreen();
  });

  test('is absent while plenty is left', async () => {
    await renderPlans({ used: { flights: 2 } });
    expect(screen.queryByText(/left this month/)).toBeNull();
  });
});

describe('ensureAllowance', () => {
  test('resolves to true after an upgrade, with Plans closed', async () => {
    const { ensureFlightAllowance } = await renderPlans({ used: { flights: 10 } });
    const onResult = await startAction(() => ensureFlightAllowance({ status: 'draft' }));
    fireEvent.press(await findButton('Upgrade to Pro'));
    await waitForResult(onResult, true);
    expect(screen.queryByText('Compare plans')).toBeNull();
  });

  test('resolves to false when the pilot goes back', async () => {
    const { ensureAllowance } = await renderPlans({ used: { drones: 2 } });
    const onResult = await startAction(() => ensureAllowance('drones'));
    fireEvent.press(await findButton('Back'));
    await waitForResult(onResult, false);
  });

  test('passes a flight that was already counted', async () => {
    const { ensureFlightAllowance } = await renderPlans({ used: { flights: 25 } });
    expect(await ensureFlightAllowance({ status: 'rejected' })).toBe(true);
  });

  test('offers the cheapest plan that fits the amount', async () => {
    const { ensureAllowance } = await renderPlans({ used: { storage: 2047 * BYTES_PER_MB } });
    await startAction(() => ensureAllowance('storage', 5 * BYTES_PER_MB));
    expect(await findButton('Upgrade to Business')).toBeOnTheScreen();
  });

  test('offers no upgrade for a limit that no plan lifts', async () => {
    const { ensureAllowance } = await renderPlans({ plan: 'pro', used: { questions: 300 } });
    await startAction(() => ensureAllowance('questions'));
    expect(await screen.findByText(/No plan offers more/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull();
  });

  test('says that a build without Billing cannot upgrade', async () => {
    const { ensureAllowance } = await renderPlans({ used: { drones: 2 }, hasBilling: false });
    await startAction(() => ensureAllowance('drones'));
    expect(await screen.findByText(/Purchases are not available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Upgrade/ })).toBeNull();
  });
});

describe('useReportClaim', () => {
  test('repeats a refused claim after an upgrade', async () => {
    const { claimReport } = await renderPlans({ used: { reports: 1 } });
    const onResult = await startAction(() => claimReport(REPORT_CLAIM));
    fireEvent.press(await findButton('Upgrade to Pro'));
    await waitForResult(onResult, true);
  });

  test('forbids sharing when the pilot goes back', async () => {
    const { claimReport } = await renderPlans({ used: { reports: 1 } });
    const onResult = await startAction(() => claimReport(REPORT_CLAIM));
    fireEvent.press(await findButton('Back'));
    await waitForResult(onResult, false);
  });

  test.each([
    ['free', false],
    ['pro', true],
  ] as const)('offline on %s resolves to %s', async (plan, expectedResult) => {
    const { claimReport } = await renderPlans({ plan, isOffline: true });
    expect(await claimReport(REPORT_CLAIM)).toBe(expectedResult);
  });
});
