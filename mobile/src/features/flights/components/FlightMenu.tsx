import { isFlownStatus, isPreFlightStatus } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList, IconButton, ListRow, Sheet } from '../../../components/ui';
import { requestConfirmation } from '../../../feedback';
import { useRootNavigation } from '../../../hooks';
import { useRecordStore } from '../../../store';
import { useCanEditFlight } from '../hooks/useCanEditFlight';

export function FlightMenu({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const { navigate, goBack } = useRootNavigation();
  const store = useRecordStore();
  const canEdit = useCanEditFlight(flight);
  const [isOpen, setIsOpen] = useState(false);
  const { id: flightId, status } = flight;
  const canChangePlan = canEdit && isPreFlightStatus(status);

  function confirmAction(action: 'cancel' | 'delete'): Promise<boolean> {
    return requestConfirmation({
      title: t(`flights.${action}Dialog.title`),
      message: t(`flights.${action}Dialog.message`),
      confirmLabel: t(`flights.actions.${action}`),
      cancelLabel: t('flights.cancelDialog.keep'),
      isDestructive: true,
    });
  }

  async function cancelFlight(): Promise<void> {
    if (await confirmAction('cancel'))
      await store.updateRecord('flight', flightId, { status: 'cancelled' });
  }

  async function deleteDraft(): Promise<void> {
    if (!(await confirmAction('delete'))) return;
    await store.deleteRecord(flightId);
    goBack();
  }

  const actions = [
    {
      name: 'editLog',
      icon: Pencil,
      isOffered: canEdit && status === 'completed',
      run: () => navigate('FlightLog', { flightId }),
    },
    {
      name: 'planAgain',
      icon: Repeat,
      isOffered: true,
      run: () => navigate('Planner', { templateFlightId: flightId }),
    },
    {
      name: 'exportPdf',
      icon: FileText,
      isOffered: true,
      run: () => navigate('Reports', { kind: 'flight', flightId }),
    },
    {
      name: 'permit',
      icon: Building,
      isOffered: canChangePlan,
      run: () => navigate('PermitWizard', { flightId }),
    },
    {
      name: 'assistant',
      icon: MessageCircle,
      isOffered: true,
      run: () => navigate('Assistant', { flightId }),
    },
    {
      name: 'incident',
      icon: TriangleAlert,
      isOffered: isFlownStatus(status),
      run: () => navigate('IncidentForm', { flightId }),
    },
    { name: 'cancel', icon: Ban, isOffered: canChangePlan, run: cancelFlight },
    {
      name: 'delete',
      icon: Trash,
      isOffered: status === 'draft' && store.isOwnRecord(flightId),
      run: deleteDraft,
    },
  ] as const;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('flights.actions.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('flights.actions.menu')} onClose={() => setIsOpen(false)}>
          <DividedList>
            {actions
              .filter(action => action.isOffered)
              .map(({ name, icon, run }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={name === 'cancel' || name === 'delete' ? 'danger' : 'accent'}
                  title={t(`flights.actions.${name}`)}
                  onPress={() => {
                    setIsOpen(false);
                    return run();
                  }}
                />
              ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}
