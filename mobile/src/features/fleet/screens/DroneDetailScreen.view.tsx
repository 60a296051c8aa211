import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Header, Screen } from '../../../components/common';
import { Banner, Button, IconButton, TabStrip } from '../../../components/ui';
import { RecordSyncNotice } from '../../sync';
import { ActionsSection } from '../components/detail/ActionsSection';
import type { ActionsSectionProps } from '../components/detail/ActionsSection';
import { DroneSpecification } from '../components/detail/DroneSpecification';
import { LifecycleButtons } from '../components/detail/LifecycleButtons';
import type { LifecycleButtonsProps } from '../components/detail/LifecycleButtons';
import { LogsSection } from '../components/detail/LogsSection';
import type { LogsSectionProps } from '../components/detail/LogsSection';
import { OverviewCard } from '../components/detail/OverviewCard';

const TABS = ['maintenance', 'details'] as const;
export type DroneDetailTab = (typeof TABS)[number];

interface DroneDetailViewProps
  extends ActionsSectionProps, LogsSectionProps, LifecycleButtonsProps {
  tab: DroneDetailTab;
  onChangeTab(tab: DroneDetailTab): void;
  onEdit(): void;
  onExportHistory(): void;
  onReactivate(): Promise<void>;
}

export function DroneDetailView(props: DroneDetailViewProps): ReactNode {
  const { t } = useTranslation();
  const {
    drone,
    logs,
    tab,
    canEdit,
    onChangeTab,
    onEdit,
    onEditLog,
    onExportHistory,
    onReactivate,
  } = props;
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [tab]);

  const isRetired = drone.status === 'retired';
  const header = (
    <>
      <Header
        title={drone.name}
        actions={
          canEdit && (
            <IconButton icon={Pencil} label={t('fleet.wizard.editTitle')} onPress={onEdit} />
          )
        }
      />
      <TabStrip
        options={TABS.map(value => ({ value, label: t(`fleet.detail.tabs.${value}`) }))}
        value={tab}
        onChange={onChangeTab}
      />
    </>
  );
  const mainAction = isRetired
    ? { label: t('fleet.detail.reactivate'), onPress: onReactivate }
    : { label: t('fleet.logs.add'), onPress: () => onEditLog() };

  return (
    <Screen scrollRef={scrollRef} header={header} footer={canEdit && <Button {...mainAction} />}>
      <RecordSyncNotice recordId={drone.id} />
      {!canEdit && <Banner tone="neutral" icon={Lock} message={t('fleet.detail.readOnly')} />}
      {isRetired && (
        <Banner tone="neutral" icon={Archive} message={t('fleet.detail.retiredNotice')} />
      )}
      {tab === 'maintenance' ? (
        <>
          <OverviewCard
            drone={drone}
            lastMaintenanceDate={logs[0]?.date}
            onExportHistory={onExportHistory}
          />
          <ActionsSection {...props} />
          <LogsSection {...props} />
        </>
      ) : (
        <>
          <DroneSpecification drone={drone} />
          {canEdit && <LifecycleButtons {...props} />}
        </>
      )}
    </Screen>
  );
}
