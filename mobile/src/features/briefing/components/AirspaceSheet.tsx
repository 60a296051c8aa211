import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/ui';
import { HitList, VerdictBanner } from '../../airspace';
import type { AirspaceResult } from '../../airspace';

export function AirspaceSheet({
  result,
  onClose,
}: {
  result: AirspaceResult;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('briefing.topics.airspace')} onClose={onClose}>
      <VerdictBanner result={result} />
      <HitList result={result} />
    </Sheet>
  );
}
