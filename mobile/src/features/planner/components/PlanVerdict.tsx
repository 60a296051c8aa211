import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { VerdictBanner } from '../../airspace';
import type { AirspaceResult } from '../../airspace';

interface PlanVerdictProps {
  /** Null while there is no valid area to check. */
  result: AirspaceResult | null;
  onAdoptHeight?(heightM: number): void;
  onPress?(): void;
}

export function PlanVerdict({ result, ...actions }: PlanVerdictProps): ReactNode {
  const { t } = useTranslation();
  if (result) return <VerdictBanner result={result} {...actions} />;
  return (
    <Banner
      tone="neutral"
      icon={MapPinned}
      title={t('planner.unchecked.title')}
      message={t('planner.unchecked.hint')}
    />
  );
}
