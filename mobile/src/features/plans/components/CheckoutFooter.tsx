import type { PaidPlanId } from '@vencejo/core';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner, Button, Text } from '../../../components/ui';
import type { Tone } from '../../../theme';
import type { Checkout, CheckoutNotice } from '../hooks/useCheckout';

const NOTICE_TONES: Record<CheckoutNotice, Tone> = {
  activated: 'success',
  pending: 'accent',
  cancelled: 'neutral',
  noBilling: 'neutral',
  nothingToRestore: 'neutral',
  offline: 'neutral',
  expired: 'warning',
  noPrice: 'warning',
  otherAccount: 'warning',
  sandbox: 'warning',
  unconfirmed: 'warning',
  failed: 'danger',
  invalid: 'danger',
  restoreFailed: 'danger',
};

interface CheckoutFooterProps {
  checkout: Checkout;
  selectedPlan: PaidPlanId | undefined;
}

function NoticeBanner({ notice }: { notice: CheckoutNotice }): ReactNode {
  const { t } = useTranslation();
  const message = t(`plans.notices.${notice}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Banner tone={NOTICE_TONES[notice]} message={message} />;
}

function CheckoutAction({ checkout, selectedPlan }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const { notice, prices } = checkout;
  // An unconfirmed purchase hides Upgrade, so that the pilot cannot pay twice.
  if (notice === 'unconfirmed' || notice === 'noPrice')
    return <Button label={t('common.retry')} onPress={checkout.onRetry} />;
  if (!selectedPlan || notice === 'noBilling') return null;

  const price = prices[selectedPlan];
  return (
    <>
      <Button
        label={t('plans.purchase.upgrade', { plan: t(`common.plan.${selectedPlan}`) })}
        disabled={!checkout.canPurchase}
        onPress={() => checkout.onPurchase(selectedPlan)}
      />
      {price ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('plans.purchase.terms', { price })}
        </Text>
      ) : null}
    </>
  );
}

export function CheckoutFooter(props: CheckoutFooterProps): ReactNode {
  const { notice } = props.checkout;
  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      <CheckoutAction {...props} />
    </>
  );
}
