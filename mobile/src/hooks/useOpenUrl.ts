import { useTranslation } from 'react-i18next';
import { useDevice } from '../device';
import { showToast } from '../feedback';

export function useOpenUrl(): (url: string) => Promise<void> {
  const { links } = useDevice();
  const { t } = useTranslation();
  return url => links.openUrl(url).catch(() => showToast(t('common.linkFailed'), 'error'));
}
