import type { Entity } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Drone from 'lucide-react-native/icons/drone';
import IdCard from 'lucide-react-native/icons/id-card';
import Building from 'lucide-react-native/icons/building';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '../../theme';

export const SYNC_STATE_APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: CloudUpload, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failing: { icon: CloudAlert, tone: 'warning' },
  attention: { icon: TriangleAlert, tone: 'warning' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;
export type SyncState = keyof typeof SYNC_STATE_APPEARANCES;

export const ENTITY_ICONS: Record<Entity, LucideIcon> = {
  profile: UserRound,
  drone: Drone,
  maintenanceLog: Wrench,
  maintenanceAction: Wrench,
  credential: IdCard,
  flight: MapPinned,
  checklistRun: ListChecks,
  incident: Siren,
  permitApplication: Building,
};
