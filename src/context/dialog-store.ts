import { create } from "zustand";

import { i18n } from "@/i18n";

type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirmation = ConfirmationOptions & {
  resolve: (isConfirmed: boolean) => void;
};

type DialogState = { confirmation: Confirmation | null };

const INITIAL_STATE: DialogState = { confirmation: null };

const useDialogStore = create<DialogState>(() => INITIAL_STATE);

function resolveConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useDialogStore.getState();
  useDialogStore.setState(INITIAL_STATE);
  confirmation?.resolve(isConfirmed);
}

/** Opens the confirmation dialog. A request that is still open resolves to false. */
function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ confirmation: { ...options, resolve } });
  });
}

function requestDiscardConfirmation(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("common.discardChanges.title"),
    message: i18n.t("common.discardChanges.message"),
    confirmLabel: i18n.t("common.discard"),
    cancelLabel: i18n.t("common.discardChanges.keepEditing"),
    isDestructive: true,
  });
}

function useConfirmation(): Confirmation | null {
  return useDialogStore((state) => state.confirmation);
}

export {
  requestConfirmation,
  requestDiscardConfirmation,
  resolveConfirmation,
  useConfirmation,
};
