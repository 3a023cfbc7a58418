import { create } from "zustand";

interface SavedBottleState {
  savedBottleId: string | null;
  setSavedBottleId(bottleId: string | null): void;
}

/** The bottle that the form saved last, which the cellar list points out. */
export const useSavedBottle = create<SavedBottleState>((setState) => ({
  savedBottleId: null,
  setSavedBottleId: (savedBottleId) => setState({ savedBottleId }),
}));
