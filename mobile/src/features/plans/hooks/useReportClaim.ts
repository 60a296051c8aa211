import { PLAN_LIMITS } from '@vencejo/core';
import type { ReportClaim } from '@vencejo/core';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/errors';
import { claimReport } from '../../../api/reports';
import { showToast } from '../../../feedback';
import { useActiveAccount } from '../../../session';
import { getCurrentPlan } from '../localUsage';
import { useLimitGate } from './useLimitGate';

/**
 * Call the function after making a PDF; it resolves to whether the PDF may be shared. Pass the same
 * `id` for the same PDF, so that a retry is not counted again.
 */
export function useReportClaim(): (claim: ReportClaim) => Promise<boolean> {
  const { t } = useTranslation();
  const { api, store } = useActiveAccount();
  const { runWithinLimit } = useLimitGate();

  return async claim => {
    if (PLAN_LIMITS[getCurrentPlan(store)].reports === null) {
      // Without a limit the claim only feeds the usage meter, so sharing does not depend on it.
      claimReport(api, claim).catch(() => undefined);
      return true;
    }
    try {
      return (await runWithinLimit(() => claimReport(api, claim))) !== null;
    } catch (error) {
      if (!hasErrorCode(error, 'network')) throw error;
      showToast(t('plans.reportNeedsConnection'), 'error');
      return false;
    }
  };
}
