import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { getFile } from "./file-storage";

type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Shares the file at `path` of the file storage. The recipient sees its file name. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
};

const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};

export type { Sharing };
export { sharing };
