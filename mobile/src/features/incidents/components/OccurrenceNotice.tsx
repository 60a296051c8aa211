import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks';

/** The EU's portal, which passes each report to the national authority. */
const OCCURRENCE_PORTAL_URL = 'https://aviationreporting.eu/';

export function OccurrenceNotice(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Banner
      tone="warning"
      title={t('incidents.occurrence.title')}
      message={t('incidents.occurrence.message')}
      action={{
        label: t('incidents.occurrence.open'),
        onPress: () => openUrl(OCCURRENCE_PORTAL_URL),
      }}
    />
  );
}
