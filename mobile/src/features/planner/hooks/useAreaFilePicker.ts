import { MAX_AREA_FILE_BYTES, readAreaFile } from '@vencejo/core';
import type { AreaFileResult, ImportedArea } from '@vencejo/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import type { PickedFile } from '../../../device';
import { showToast } from '../../../feedback';
import { useFormatter } from '../../../i18n';

/** Returns a function that resolves to a chosen file's areas, or to none after showing the cause. */
export function useAreaFilePicker(): () => Promise<ImportedArea[]> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { pickers, files } = useDevice();

  async function readFile(file: PickedFile): Promise<AreaFileResult> {
    if (file.sizeBytes > MAX_AREA_FILE_BYTES) return { status: 'failed', error: 'fileTooLarge' };
    return readAreaFile(await files.readPickedFile(file));
  }

  return async () => {
    const pick = await pickers.pickDocument('area');
    if (pick.status !== 'picked') {
      if (pick.status !== 'cancelled') showToast(t('planner.import.pickerUnavailable'), 'error');
      return [];
    }
    const result = await readFile(pick.file);
    if (result.status === 'read') return result.areas;
    const limit = formatter.formatBytes(MAX_AREA_FILE_BYTES);
    showToast(t(`planner.import.errors.${result.error}`, { limit }), 'error');
    return [];
  };
}
