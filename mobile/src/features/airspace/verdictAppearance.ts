import type { Verdict } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { Tone } from '../../theme';

interface VerdictAppearance {
  tone: Tone;
  icon: LucideIcon;
}

export const VERDICT_APPEARANCES: Record<Verdict, VerdictAppearance> = {
  prohibited: { tone: 'danger', icon: Ban },
  permission_needed: { tone: 'warning', icon: ShieldAlert },
  not_covered: { tone: 'neutral', icon: MapPinOff },
  check_incomplete: { tone: 'neutral', icon: CircleQuestionMark },
  conditions_apply: { tone: 'accent', icon: Info },
  no_published_restriction: { tone: 'success', icon: CircleCheck },
};

/** Stale data is never green. */
export function getVerdictAppearance(verdict: Verdict, isStale: boolean): VerdictAppearance {
  const { tone, icon } = VERDICT_APPEARANCES[verdict];
  return { icon, tone: isStale && tone === 'success' ? 'neutral' : tone };
}
