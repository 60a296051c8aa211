import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showToast } from '../../../feedback';
import { useRootNavigation } from '../../../hooks';
import { useRecordStore } from '../../../store';
import { useLimitGate } from '../../plans';
import type { DroneSummary } from './useDroneSummaries';

interface DroneLifecycle {
  retireDrone(drone: DroneSummary): Promise<void>;
  reactivateDrone(drone: DroneSummary): Promise<void>;
  deleteDrone(drone: DroneSummary): Promise<void>;
}

export function useDroneLifecycle(): DroneLifecycle {
  const { t } = useTranslation();
  const store = useRecordStore();
  const navigation = useRootNavigation();
  const { ensureAllowance } = useLimitGate();
  return {
    async retireDrone({ id, name }) {
      const isConfirmed = await requestConfirmation({
        icon: Archive,
        title: t('fleet.detail.retireTitle', { name }),
        message: t('fleet.detail.retireMessage'),
        confirmLabel: t('fleet.detail.retire'),
      });
      if (isConfirmed) await store.updateRecord('drone', id, { status: 'retired' });
    },

    async reactivateDrone({ id }) {
      if (!(await ensureAllowance('drones'))) return;
      await store.updateRecord('drone', id, { status: 'active' });
      showToast(t('fleet.detail.reactivated'));
    },

    async deleteDrone({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('fleet.detail.deleteTitle', { name }),
        message: t('fleet.detail.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      navigation.goBack();
      await store.deleteRecord(id);
    },
  };
}
