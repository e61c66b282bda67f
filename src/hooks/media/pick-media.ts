import { requestConfirmation } from "@/context/dialog-store";
import type { PickedMedia, PickRequest } from "@/device/media-picker";
import { getDevice } from "@/device/services";
import { i18n } from "@/i18n";

/** Resolves to an empty array after a cancellation, or after a denial and its prompt to open the settings. */
async function pickMedia(request: PickRequest): Promise<PickedMedia[]> {
  const result = await getDevice().mediaPicker.pickMedia(request);
  if (result !== "denied") return result;

  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t("media.cameraDenied.title"),
    message: i18n.t("media.cameraDenied.message"),
    confirmLabel: i18n.t("common.openSettings"),
  });
  if (shouldOpenSettings) await getDevice().openSystemSettings();
  return [];
}

export { pickMedia };
