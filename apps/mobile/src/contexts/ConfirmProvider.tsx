import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Keyboard, View } from "react-native";
import { ConfirmDialog, type ConfirmOptions } from "@/components/ui/ConfirmDialog";
import { useRequiredContext } from "@/hooks/use-required-context";

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setConfirmation({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={confirmation !== null} collapsable={false} className="flex-1">
        {children}
      </View>
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, "ConfirmProvider");
}
