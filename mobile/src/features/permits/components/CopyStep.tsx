import { URBAN_NOTICE_URL } from '@vencejo/core';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '../../../components/ui';
import { useDevice } from '../../../device';
import { showToast } from '../../../feedback';
import { useOpenUrl } from '../../../hooks';
import type { ReadyPrefill } from '../hooks/usePrefill';
import { FormSectionList } from './FormSectionList';

export function CopyStep({ prefill }: { prefill: ReadyPrefill }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const openUrl = useOpenUrl();

  function copyText(text: string): void {
    device.copyText(text);
    showToast(t('permits.copied'));
  }

  return (
    <>
      <Stack gap="sm">
        <Button
          compact
          variant="tinted"
          icon={ExternalLink}
          label={t('permits.openSite')}
          onPress={() => openUrl(URBAN_NOTICE_URL)}
        />
        <Button
          compact
          variant="secondary"
          icon={Copy}
          label={t('permits.copySummary')}
          onPress={() => copyText(prefill.summary)}
        />
      </Stack>
      <FormSectionList sections={prefill.sections} onCopy={copyText} />
    </>
  );
}
