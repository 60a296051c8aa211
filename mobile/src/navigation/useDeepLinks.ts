import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useAppLinks } from '../hooks';
import type { RootStackParams } from './types';

const LINK_CONFIG = {
  screens: { DroneDetail: 'drones/:droneId', CredentialForm: 'credentials/:credentialId' },
};

/** Opens the record that a reminder's `vencejo://` link names. */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParams>): void {
  useAppLinks(path => {
    const state = getStateFromPath<RootStackParams>(path, LINK_CONFIG);
    const action = state && getActionFromState(state, LINK_CONFIG);
    if (action && state.routes.every(route => route.name in LINK_CONFIG.screens))
      navigation.dispatch(action);
  });
}
