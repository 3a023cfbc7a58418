import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export interface StoryCaptureService {
  /** Returns the URI of a temporary PNG of `view`, with one image pixel per device pixel. */
  captureView(view: View): Promise<string>;
}

export function createStoryCaptureService(): StoryCaptureService {
  return {
    async captureView(view) {
      const path = await captureRef(view, { format: "png" });
      // iOS returns a path and Android a URI.
      return path.startsWith("file://") ? path : `file://${path}`;
    },
  };
}
