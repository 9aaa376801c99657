import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../deviceAdapters';

// The default reachability probe calls a third-party host. A failed sync request gives the same information.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  // isConnected is null while the state is unknown, and a request is then worth trying.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
