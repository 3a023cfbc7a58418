import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { SignedOutRedirect } from "@/components/auth/SignedOutRedirect";
import { SheetHost } from "@/components/ui/SheetHost";
import { AccountProvider } from "@/contexts/AccountProvider";
import { CellarProvider } from "@/contexts/CellarProvider";
import { OnboardingGate } from "@/contexts/OnboardingGate";
import { useSessionState } from "@/contexts/SessionProvider";
import { TastingsProvider } from "@/contexts/TastingsProvider";
import { TodayProvider } from "@/contexts/TodayProvider";

export const unstable_settings = { anchor: "(tabs)" };

/** From iOS 26 the back swipe can start anywhere by default, which conflicts with ScoreSlider. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function SignedInLayout(): ReactNode {
  const user = useSessionState((state) => state.session?.user);
  const [wasOpenedSignedOut] = useState(!user);

  if (!user) return <SignedOutRedirect shouldResumeLink={wasOpenedSignedOut} />;
  return (
    <AccountProvider key={user.id} user={user}>
      <CellarProvider>
        <TodayProvider>
          <TastingsProvider>
            {/* Sheets render in this host, so that their content can use the providers above. */}
            <SheetHost>
              <OnboardingGate>
                <Stack screenOptions={SCREEN_OPTIONS} />
              </OnboardingGate>
            </SheetHost>
          </TastingsProvider>
        </TodayProvider>
      </CellarProvider>
    </AccountProvider>
  );
}
