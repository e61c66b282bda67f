import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/context/toast-store";
import { i18n } from "@/i18n";

/** Copies `text` and confirms it with `message`. */
async function copyToClipboard(
  text: string,
  message: string = i18n.t("common.copied")
): Promise<void> {
  await setStringAsync(text);
  showToast({ message });
}

export { copyToClipboard };
