import type { Sharing } from "@/device/sharing";

import { getBlob } from "./file-storage";

/** Shows shared text in an alert, and saves a shared file as a download. */
const sharing: Sharing = {
  shareText: async (text) => alert(text),

  async shareFile(path) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(getBlob(path));
    link.download = path.slice(path.lastIndexOf("/") + 1);
    link.click();
  },
};

export { sharing };
