import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../../../components/ui';
import type { DroneSummary } from '../../hooks/useDroneSummaries';

export interface LifecycleButtonsProps {
  drone: DroneSummary;
  onRetire(): Promise<void>;
  onDelete(): Promise<void>;
}

export function LifecycleButtons({ drone, onRetire, onDelete }: LifecycleButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {drone.status === 'active' && (
        <Button
          compact
          variant="secondary"
          icon={Archive}
          label={t('fleet.detail.retire')}
          onPress={onRetire}
        />
      )}
      {drone.hasFlights ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('fleet.detail.cannotDelete')}
        </Text>
      ) : (
        <Button
          compact
          variant="dangerText"
          icon={Trash2}
          label={t('fleet.detail.delete')}
          onPress={onDelete}
        />
      )}
    </Stack>
  );
}
