import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext, useState, type PropsWithChildren, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { mergeClassNames } from "@/lib/class-names";
import { OfflineBanner } from "./OfflineBanner";

/** Keeps the error text under a focused field visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 48;
const FOOTER_PADDING = 12;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** A row that stays at the bottom of the screen and above the keyboard. */
  footer?: ReactNode;
  /** False gives `children` the full area without padding, for a screen with its own list. */
  scroll?: boolean;
  onRefresh?(): unknown;
  /** Replaces the text of the offline banner. Null hides the banner. */
  offlineMessage?: string | null;
  /** Draws under the status bar; `header` then applies the top inset. */
  edgeToEdge?: boolean;
  contentClassName?: string;
  footerClassName?: string;
}

export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  offlineMessage,
  edgeToEdge = false,
  contentClassName,
  footerClassName,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControlProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentBottomInset = footer ? 0 : bottomInset;

  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
      className={mergeClassNames(
        "flex-row gap-2 border-t border-divider bg-surface px-4 pt-3",
        footerClassName,
      )}
      style={{ paddingBottom: bottomInset + FOOTER_PADDING }}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: edgeToEdge ? 0 : insets.top }}>
      {header}
      {offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: contentBottomInset }}
          >
            <View className={mergeClassNames("grow gap-3 px-4 pb-6 pt-1", contentClassName)}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          <View
            className={mergeClassNames("flex-1", contentClassName)}
            style={{ marginBottom: contentBottomInset }}
          >
            {children}
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
