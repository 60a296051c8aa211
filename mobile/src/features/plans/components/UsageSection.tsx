import type { Allowance, PlanId } from '@vencejo/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Card,
  Icon,
  ProgressBar,
  Row,
  Section,
  Stack,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { formatLimitAmount } from '../formatLimitAmount';

export interface UsageSummary {
  plan: PlanId;
  allowances: Allowance[];
  resetDate: string;
  isPlanFromTeam: boolean;
  /** False when the server could not be asked, so that the figures may be out of date. */
  isCurrent: boolean;
}

function UsageMeter({ limit, used, max, level }: Allowance): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const label = t(`plans.limits.${limit}`);
  const usedText = formatLimitAmount(formatter, limit, used);
  const tone = level === 'exhausted' ? 'warning' : undefined;
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text>{label}</Text>
        <Row gap="xs">
          {tone && <Icon icon={TriangleAlert} size={16} tone={tone} />}
          <Text variant="bodyStrong" tone={tone}>
            {max === null
              ? t('plans.usage.unlimitedAmount', { used: usedText })
              : t('plans.usage.amount', {
                  used: usedText,
                  max: formatLimitAmount(formatter, limit, max),
                })}
          </Text>
        </Row>
      </Row>
      {max !== null && <ProgressBar label={label} fraction={used / max} tone={tone} />}
    </Stack>
  );
}

export function UsageSection({
  plan,
  allowances,
  resetDate,
  isPlanFromTeam,
  isCurrent,
}: UsageSummary): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={t('plans.usage.title')}
      action={<Badge tone="accent" label={t(`common.plan.${plan}`)} />}
    >
      {isPlanFromTeam && <Banner icon={Users} message={t('plans.usage.fromTeam')} />}
      <Card>
        {allowances.map(allowance => (
          <UsageMeter key={allowance.limit} {...allowance} />
        ))}
        <Text variant="caption" color="textSecondary">
          {t('plans.usage.reset', { date: resetDate })}
        </Text>
        {!isCurrent && (
          <Text variant="caption" tone="warning">
            {t('plans.usage.lastKnown')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
