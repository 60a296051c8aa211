import type { HitChanges } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { describeZoneName } from '../descriptions';

/** One banner for each kind of change; nothing when there is none. */
export function AirspaceChangeNotice({ changes }: { changes: HitChanges }): ReactNode {
  const { t } = useTranslation();
  const notices = [
    { kind: 'newNotams', hits: changes.added.filter(hit => hit.layer === 'notams') },
    { kind: 'newZones', hits: changes.added.filter(hit => hit.layer !== 'notams') },
    { kind: 'updated', hits: changes.updated },
    { kind: 'removed', hits: changes.removed },
  ] as const;
  return notices
    .filter(({ hits }) => hits.length > 0)
    .map(({ kind, hits }) => (
      <Banner
        key={kind}
        tone={kind === 'removed' ? 'neutral' : 'warning'}
        title={t(`airspace.changes.${kind}`, { count: hits.length })}
        message={[...new Set(hits.map(describeZoneName))].join(' · ')}
      />
    ));
}
