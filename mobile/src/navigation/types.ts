import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ChecklistPhase, FileRef, LimitId, ReportKind } from '@vencejo/core';

export type TabParams = {
  Home: undefined;
  Logbook: undefined;
  Fleet: undefined;
  Team: undefined;
  More: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** `flightId` edits that flight's area; `templateFlightId` starts a new flight from a copy. */
  Planner: { flightId?: string; templateFlightId?: string } | undefined;
  FlightDetails: { flightId: string; wizardDroneId?: string };
  ChecklistRun: { flightId: string; phase: ChecklistPhase };
  FlightLog: { flightId: string };

  /** `droneId` edits that drone; `flightId` assigns the new drone to that flight on saving. */
  DroneWizard: { droneId?: string; flightId?: string } | undefined;
  DroneDetail: { droneId: string };
  MaintenanceLogForm: { droneId: string; logId?: string };
  MaintenanceActionForm: { droneId: string; actionId?: string };
  Credentials: undefined;
  CredentialForm: { credentialId?: string } | undefined;
  AttachmentViewer: { attachment: FileRef };

  Permits: undefined;
  PermitWizard: { flightId?: string } | undefined;
  PermitDetail: { permitId: string };
  Incidents: undefined;
  IncidentDetail: { incidentId: string };
  IncidentForm: { incidentId?: string; flightId?: string } | undefined;
  Reports: { kind?: ReportKind; flightId?: string; droneId?: string } | undefined;

  FlightApproval: { flightId: string };
  TaskForm: undefined;
  Assistant: { flightId?: string } | undefined;

  /** `reason` is the limit that led here; `amount` is how much more of it is needed. */
  Plans: { reason?: LimitId; amount?: number } | undefined;
  SyncStatus: undefined;
  Settings: undefined;
  Profile: undefined;
  DataCredits: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
