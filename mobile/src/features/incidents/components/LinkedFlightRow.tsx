import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { useRecord } from '../../../store';

interface LinkedFlightRowProps {
  flightId: string;
  onOpen?(): void;
  onUnlink?(): void;
}

export function LinkedFlightRow({ flightId, onOpen, onUnlink }: LinkedFlightRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const flight = useRecord('flight', flightId);
  const title = flight?.title ?? t('incidents.missingFlights', { count: 1 });
  return (
    <ListRow
      title={title}
      subtitle={flight && describeSiteTime(flight, formatter)}
      onPress={flight && onOpen}
      trailing={
        onUnlink && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('incidents.unlink', { title })}
            onPress={onUnlink}
          />
        )
      }
    />
  );
}
