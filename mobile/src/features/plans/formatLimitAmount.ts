import type { LimitId } from '@vencejo/core';
import type { Formatter } from '../../i18n';

export function formatLimitAmount(formatter: Formatter, limit: LimitId, amount: number): string {
  return limit === 'storage' ? formatter.formatBytes(amount) : formatter.formatNumber(amount);
}
