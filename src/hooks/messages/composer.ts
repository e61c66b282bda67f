import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { LIMITS } from "@/constants/limits";
import { useAccount } from "@/context/account-context";
import { type Account, isAccountOpen } from "@/context/account-data";
import {
  getMessageDraft,
  type MessageDraft,
  messageDraftActions,
  useMessageDraft,
} from "@/context/message-draft-store";
import { getOutbox } from "@/context/outbox-store";
import { showToast } from "@/context/toast-store";
import type { LocalAttachment } from "@/db/schema/outbox-entries";
import { getAccountDirectory } from "@/device/account-files";
import { reportError } from "@/device/error-reporting";
import { compressImage } from "@/device/image-compression";
import type { PickRequest } from "@/device/media-picker";
import { getDevice } from "@/device/services";
import { pickMedia } from "@/hooks/media/pick-media";
import { i18n } from "@/i18n";

type Composer = MessageDraft & {
  isTooLong: boolean;
  isAttaching: boolean;
  canSend: boolean;
  setBody: (body: string) => void;
  attachImage: (source: PickRequest["source"]) => void;
  removeAttachment: () => void;
  sendDraft: () => void;
};

function replaceAttachment(
  patientId: string,
  attachment: LocalAttachment | null
): void {
  const previousPath = getMessageDraft(patientId).attachment?.path;
  messageDraftActions.updateDraft(patientId, { attachment });
  if (previousPath)
    getDevice().fileStorage.deleteFile(previousPath).catch(reportError);
}

/** Copies the image out of the picker's cache, which the system may empty before it is sent. */
async function storeAttachment(
  account: Account,
  patientId: string,
  pickedUri: string
): Promise<void> {
  const { fileStorage } = getDevice();
  const { uri, width, height } = await compressImage(pickedUri);
  const path = `${getAccountDirectory(account.userId, "outbox")}/${randomUUID()}.jpg`;
  await fileStorage.copyFile(uri, path);

  // After a sign-out, the draft store belongs to the next user.
  if (!isAccountOpen(account)) return fileStorage.deleteFile(path);
  replaceAttachment(patientId, { path, width, height });
}

function hasContent({ body, attachment }: MessageDraft): boolean {
  return body.trim() !== "" || attachment !== null;
}

function useComposer(patientId: string): Composer {
  const account = useAccount();
  const draft = useMessageDraft(patientId);
  // The server counts code points, and `length` counts UTF-16 units.
  const isTooLong = [...draft.body.trim()].length > LIMITS.textLength;

  const { mutate: attachImage, isPending: isAttaching } = useMutation({
    async mutationFn(source: PickRequest["source"]) {
      const [image] = await pickMedia({ kind: "image", source });
      if (image) await storeAttachment(account, patientId, image.uri);
    },
    onError: () =>
      showToast({
        message: i18n.t("messages.composer.photoFailed"),
        tone: "danger",
      }),
  });

  function sendDraft(): void {
    // Read from the store, so that a second tap before the next render finds the draft empty.
    const currentDraft = getMessageDraft(patientId);
    if (!hasContent(currentDraft)) return;

    getOutbox(account).actions.insertEntry({
      kind: "message",
      patientId,
      request: { id: randomUUID(), body: currentDraft.body.trim() },
      attachment: currentDraft.attachment,
      queuedAt: new Date().toISOString(),
    });
    messageDraftActions.clearDraft(patientId);
  }

  return {
    ...draft,
    isTooLong,
    isAttaching,
    canSend: hasContent(draft) && !isTooLong && !isAttaching,
    setBody: (body) => messageDraftActions.updateDraft(patientId, { body }),
    attachImage,
    removeAttachment: () => replaceAttachment(patientId, null),
    sendDraft,
  };
}

export { useComposer };
