import type { NetworkService } from "@/lib/device/network";

export function createDevNetworkService(): NetworkService {
  return {
    subscribe(listener) {
      const notifyListener = (): void => listener(navigator.onLine);
      const subscription = new AbortController();
      window.addEventListener("online", notifyListener, { signal: subscription.signal });
      window.addEventListener("offline", notifyListener, { signal: subscription.signal });
      notifyListener();
      return () => subscription.abort();
    },
  };
}
