export function createFakeNetworkService(isInitiallyOnline = true) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(newIsOnline: boolean) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
