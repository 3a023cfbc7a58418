import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export interface NetworkService {
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkService(): NetworkService {
  return {
    subscribe(listener) {
      // isInternetReachable is ignored because the backend may be on the local network.
      const notifyListener = (state: NetworkState): void => listener(state.isConnected !== false);
      void getNetworkStateAsync().then(notifyListener);
      const subscription = addNetworkStateListener(notifyListener);
      return () => subscription.remove();
    },
  };
}
