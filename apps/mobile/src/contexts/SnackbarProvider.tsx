import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useSessionState } from "./SessionProvider";

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
/** Clears the tab bar and the footer of a screen. */
const BOTTOM_OFFSET = 72;

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarHeightContext = createContext(0);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [snackbar, setSnackbar] = useState<(SnackbarOptions & { sequence: number }) | null>(null);
  const [snackbarHeight, setSnackbarHeight] = useState(0);
  const registerCleanup = useSessionState((state) => state.registerCleanup);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const showSnackbar = useCallback<ShowSnackbar>((options) => {
    // Paper's Snackbar is a live region, which only Android supports.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(options.message);
    setSnackbar((previous) => ({ ...options, sequence: (previous?.sequence ?? 0) + 1 }));
  }, []);

  useEffect(() => registerCleanup(() => setSnackbar(null)), [registerCleanup]);

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar ? snackbarHeight : 0}>
        {children}
      </SnackbarHeightContext>
      {snackbar && (
        <Snackbar
          key={snackbar.sequence}
          visible
          action={snackbar.action}
          duration={snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          onLayout={(event) => setSnackbarHeight(event.nativeEvent.layout.height)}
          wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
          style={{ marginHorizontal: 16, borderRadius: 12 }}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns 0 while no snackbar is visible. */
export function useSnackbarHeight(): number {
  return useContext(SnackbarHeightContext);
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, "SnackbarProvider");
}
