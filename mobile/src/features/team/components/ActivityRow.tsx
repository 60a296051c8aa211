import type { ActivityEvent, ActivityVerb } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useRecord } from '../../../store';
import type { Tone } from '../../../theme';

const VERB_ICONS: Record<ActivityVerb, LucideIcon> = {
  team_renamed: Pencil,
  invite_sent: Mail,
  invite_revoked: MailX,
  member_joined: UserRoundPlus,
  member_left: UserRoundMinus,
  member_removed: UserRoundMinus,
  member_promoted: Shield,
  member_demoted: ShieldOff,
  task_assigned: ListTodo,
  task_completed: ListChecks,
  flight_planned: CalendarCheck,
  flight_submitted: Hourglass,
  flight_approved: CircleCheck,
  flight_rejected: CircleX,
  flight_started: PlaneTakeoff,
  flight_completed: PlaneLanding,
  flight_cancelled: Ban,
};

const VERB_TONES: Partial<Record<ActivityVerb, Tone>> = {
  flight_approved: 'success',
  flight_rejected: 'danger',
};

export function ActivityRow({ event }: { event: ActivityEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { navigate } = useRootNavigation();
  const { verb, actorName, targetId, targetName, comment, at } = event;
  const flight = useRecord('flight', targetId);
  return (
    <ListRow
      icon={VERB_ICONS[verb]}
      tone={VERB_TONES[verb] ?? 'neutral'}
      title={t(`team.activity.verbs.${verb}`, { actor: actorName, target: targetName })}
      subtitle={[comment, formatter.formatDateTime(at)].filter(Boolean).join('\n')}
      onPress={flight && (() => navigate('FlightDetails', { flightId: targetId }))}
    />
  );
}
