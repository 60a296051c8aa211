import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  // Where the system does not report reachability, NetInfo probes a URL: by default, Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any response proves the connection; requests report server errors themselves.
    reachabilityTest: async () => true,
  });
  return {
    // Null means "not known yet", and a request is then worth trying.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
