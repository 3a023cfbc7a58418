import type { WineDescription } from "@corkwell/domain/wine";
import { useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/contexts/AccountProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSessionState } from "@/contexts/SessionProvider";
import { ACCOUNT_QUERY_KEY } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-is-online";
import { mergeClassNames } from "@/lib/class-names";
import { TypesetLabel } from "./TypesetLabel";

const MAX_THUMBNAIL_WIDTH = 80;

interface StoredPhotoProps {
  labelImageKey: string;
  isThumbnail: boolean;
  onSettled?(): void;
}

function StoredPhoto({ labelImageKey, isThumbnail, onSettled }: StoredPhotoProps): ReactNode {
  const { images } = useServices();
  const { baseUrl } = useApi();
  const queryClient = useQueryClient();
  const accessToken = useSessionState((state) => state.session?.accessToken);
  const uri = `${baseUrl}/media/${labelImageKey}${isThumbnail ? "?size=thumbnail" : ""}`;
  const source = useMemo(
    () => (accessToken ? images.createAuthenticatedSource(uri, accessToken) : null),
    [images, uri, accessToken],
  );

  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(): void {
    setHasFailed(true);
    // If accessToken has expired, this request refreshes it, and the new source loads the photo.
    void queryClient.refetchQueries(
      { queryKey: ACCOUNT_QUERY_KEY, stale: true },
      { cancelRefetch: false },
    );
    onSettled?.();
  }

  return (
    <Image
      // expo-image never retries a failed source, so it is remounted when the network returns.
      key={String(hasFailed && !isOnline)}
      testID="label-photo"
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      onDisplay={onSettled}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface LabelArtProps {
  wine: WineDescription & { labelImageKey?: string | null };
  /** A photo on the device, which takes precedence over `wine.labelImageKey`. */
  localUri?: string | null;
  width?: number;
  /** Called when the photo is displayed or has failed to load, or at once without a photo. */
  onSettled?(): void;
  className?: string;
}

/** The label photo at 3:4, over a typeset label that shows while there is no photo to display. */
export function LabelArt({
  wine,
  localUri,
  width = 48,
  onSettled,
  className,
}: LabelArtProps): ReactNode {
  const hasPhoto = Boolean(localUri || wine.labelImageKey);
  const borderRadius = Math.min(8, width / 10);

  useEffect(() => {
    if (!hasPhoto) onSettled?.();
  }, [hasPhoto, onSettled]);

  return (
    <View
      aria-hidden
      className={mergeClassNames("overflow-hidden", className)}
      style={{ width, height: (width * 4) / 3, borderRadius }}
    >
      <TypesetLabel wine={wine} width={width} />
      {localUri ? (
        <Image
          testID="label-photo"
          source={localUri}
          recyclingKey={localUri}
          onDisplay={onSettled}
          onError={onSettled}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!localUri && wine.labelImageKey ? (
        <StoredPhoto
          labelImageKey={wine.labelImageKey}
          isThumbnail={width <= MAX_THUMBNAIL_WIDTH}
          onSettled={onSettled}
        />
      ) : null}
      <View className="absolute inset-0 border border-foreground/10" style={{ borderRadius }} />
    </View>
  );
}
