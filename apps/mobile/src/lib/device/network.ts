import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

export interface NetworkService {
  /** Calls `listener` with the current state and with each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkService(): NetworkService {
  return {
    subscribe(listener) {
      // isInternetReachable is ignored because the backend may be on the local network.
      const notifyListener = (state: NetworkState): void => listener(state.isConnected !== false);
      const readState = (): void => void getNetworkStateAsync().then(notifyListener);
      readState();
      const subscriptions = [
        addNetworkStateListener(notifyListener),
        // Android can block a background app's network, and emits no event when it unblocks it.
        AppState.addEventListener("change", (status) => status === "active" && readState()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
