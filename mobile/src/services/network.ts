import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './api-url';

// NetInfo probes a Google address by default. Requests to our server show reachability by themselves.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false;
}

/** Returns a function that removes the listener. */
export function addNetworkListener(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
