import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** Writes `text` to a temporary file called `name` and shares that file. */
  shareTextFile(file: { name: string; text: string; mimeType: string }): Promise<void>;
}

export function createSharingService(): SharingService {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    async shareTextFile({ name, text, mimeType }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
