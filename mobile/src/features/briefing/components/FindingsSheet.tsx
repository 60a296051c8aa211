import type { Finding, Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice } from '../../../components/common';
import { Banner, Sheet } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { WEATHER_APPEARANCES } from '../../weather';
import { describeFinding } from '../briefingRows';
import type { FindingTopic } from '../briefingRows';

type FixTarget = 'Plan' | 'Drone' | 'Profile' | 'Credentials' | 'PermitWizard';

/** Where each finding is resolved: the plan's form or another screen. */
const FIX_TARGETS: Partial<Record<Finding['code'], FixTarget>> = {
  droneMissing: 'Plan',
  requirementsUnknown: 'Plan',
  classCannotFlyCategory: 'Plan',
  heightNeedsAuthorisation: 'Plan',
  urbanUnanswered: 'Plan',
  noticeLate: 'Plan',
  droneRetired: 'Drone',
  massExceedsClass: 'Drone',
  maintenanceOverdue: 'Drone',
  maintenanceDueInFlight: 'Drone',
  insuranceMissing: 'Drone',
  insuranceExpired: 'Drone',
  operatorNumberMissing: 'Profile',
  certificateMissing: 'Credentials',
  certificateExpired: 'Credentials',
  specificCompetence: 'Credentials',
  noticeDue: 'PermitWizard',
  noticeOutdated: 'PermitWizard',
};

interface FindingsSheetProps {
  topic: FindingTopic;
  /** Undefined when none were recorded. */
  findings: Finding[] | undefined;
  /** Offers a way to resolve each finding. Omit it for a stored briefing. */
  flight?: Flight;
  onEditPlan?(): void;
  onClose(): void;
}

export function FindingsSheet({
  topic,
  findings,
  flight,
  onEditPlan,
  onClose,
}: FindingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();

  function getFixAction({ code }: Finding): { label: string; onPress(): void } | undefined {
    const target = FIX_TARGETS[code];
    if (!flight || !target || (target === 'Drone' && !flight.droneId)) return undefined;
    return {
      label: t(`briefing.actions.${target}`),
      onPress() {
        onClose();
        if (target === 'Plan') onEditPlan?.();
        else if (target === 'Drone')
          navigation.navigate('DroneDetail', { droneId: flight.droneId ?? '' });
        else if (target === 'PermitWizard') navigation.navigate(target, { flightId: flight.id });
        else navigation.navigate(target);
      },
    };
  }

  return (
    <Sheet title={t(`briefing.topics.${topic}`)} onClose={onClose}>
      {!findings && <Banner tone="neutral" message={t('briefing.notRecorded')} />}
      {findings?.length === 0 && (
        <Banner tone="success" message={t(`briefing.noFindings.${topic}`)} />
      )}
      {findings?.map((finding, index) => (
        <Banner
          key={index}
          {...WEATHER_APPEARANCES[finding.level]}
          message={describeFinding(finding, formatter)}
          action={getFixAction(finding)}
        />
      ))}
      <GuidanceNotice />
    </Sheet>
  );
}
