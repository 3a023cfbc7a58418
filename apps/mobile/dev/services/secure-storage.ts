import type { SecureStorage } from "@/lib/device/secure-storage";

export function createDevSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
  };
}
