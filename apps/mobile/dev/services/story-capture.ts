import type { StoryCaptureService } from "@/lib/device/story-capture";
import { captureRef } from "react-native-view-shot";

/** Captures an off-screen copy, because a browser capture includes the preview's scale transform. */
export function createDevStoryCaptureService(): StoryCaptureService {
  return {
    async captureView(view) {
      const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
      Object.assign(copy.style, { position: "fixed", top: "0", left: "100vw" });
      // html2canvas measures text baselines with an inline image, which Tailwind makes a block.
      copy.insertAdjacentHTML("beforeend", "<style>img { display: inline-block }</style>");
      document.body.append(copy);
      try {
        return await captureRef(copy, { format: "png", result: "data-uri" });
      } finally {
        copy.remove();
      }
    },
  };
}
