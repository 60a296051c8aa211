import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AssistantScreen } from '../features/assistant/screens/AssistantScreen';
import { AttachmentViewerScreen } from '../features/attachments/screens/AttachmentViewerScreen';
import { ProfileScreen } from '../features/auth/screens/ProfileScreen';
import { ProfileSetupScreen } from '../features/auth/screens/ProfileSetupScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { ChecklistRunScreen } from '../features/checklists/screens/ChecklistRunScreen';
import { CredentialFormScreen } from '../features/credentials/screens/CredentialFormScreen';
import { CredentialsScreen } from '../features/credentials/screens/CredentialsScreen';
import { DroneDetailScreen } from '../features/fleet/screens/DroneDetailScreen';
import { DroneWizardScreen } from '../features/fleet/screens/DroneWizardScreen';
import { MaintenanceActionFormScreen } from '../features/fleet/screens/MaintenanceActionFormScreen';
import { MaintenanceLogFormScreen } from '../features/fleet/screens/MaintenanceLogFormScreen';
import { FlightDetailsScreen } from '../features/flights/screens/FlightDetailsScreen';
import { FlightLogScreen } from '../features/flights/screens/FlightLogScreen';
import { IncidentDetailScreen } from '../features/incidents/screens/IncidentDetailScreen';
import { IncidentFormScreen } from '../features/incidents/screens/IncidentFormScreen';
import { IncidentsScreen } from '../features/incidents/screens/IncidentsScreen';
import { PermitDetailScreen } from '../features/permits/screens/PermitDetailScreen';
import { PermitWizardScreen } from '../features/permits/screens/PermitWizardScreen';
import { PermitsScreen } from '../features/permits/screens/PermitsScreen';
import { PlannerScreen } from '../features/planner/screens/PlannerScreen';
import { PlansScreen } from '../features/plans/screens/PlansScreen';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { DataCreditsScreen } from '../features/settings/screens/DataCreditsScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SyncStatusScreen } from '../features/sync/screens/SyncStatusScreen';
import { FlightApprovalScreen } from '../features/team/screens/FlightApprovalScreen';
import { TaskFormScreen } from '../features/team/screens/TaskFormScreen';
import { useProfile } from '../store';
import { renderStackLayout } from './screenLayouts';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();
const SCREEN_OPTIONS = { headerShown: false };
/** On iOS 26 a swipe anywhere goes back by default, which would compete with panning the map. */
const PLANNER_OPTIONS = { fullScreenGestureEnabled: false };

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInStack(): ReactNode {
  if (useProfile().name === '') {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderStackLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Planner" component={PlannerScreen} options={PLANNER_OPTIONS} />
      <Stack.Screen name="FlightDetails" component={FlightDetailsScreen} />
      <Stack.Screen name="ChecklistRun" component={ChecklistRunScreen} />
      <Stack.Screen name="FlightLog" component={FlightLogScreen} />
      <Stack.Screen name="DroneWizard" component={DroneWizardScreen} />
      <Stack.Screen name="DroneDetail" component={DroneDetailScreen} />
      <Stack.Screen name="MaintenanceLogForm" component={MaintenanceLogFormScreen} />
      <Stack.Screen name="MaintenanceActionForm" component={MaintenanceActionFormScreen} />
      <Stack.Screen name="Credentials" component={CredentialsScreen} />
      <Stack.Screen
        name="CredentialForm"
        component={CredentialFormScreen}
        getId={({ params }) => params?.credentialId}
      />
      <Stack.Screen name="AttachmentViewer" component={AttachmentViewerScreen} />
      <Stack.Screen name="Permits" component={PermitsScreen} />
      <Stack.Screen name="PermitWizard" component={PermitWizardScreen} />
      <Stack.Screen name="PermitDetail" component={PermitDetailScreen} />
      <Stack.Screen name="Incidents" component={IncidentsScreen} />
      <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
      <Stack.Screen name="IncidentForm" component={IncidentFormScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="FlightApproval" component={FlightApprovalScreen} />
      <Stack.Screen name="TaskForm" component={TaskFormScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    </Stack.Navigator>
  );
}
