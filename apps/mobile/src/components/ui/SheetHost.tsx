import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { useRequiredContext } from "@/hooks/use-required-context";

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders open sheets above `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = useRequiredContext(OpenSheetCountContext, "SheetHost");
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
