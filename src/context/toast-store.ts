import { create } from "zustand";

type Toast = {
  message: string;
  /** Selects the icon. Defaults to "success". */
  tone?: "success" | "info" | "danger";
  action?: { label: string; onPress: () => void };
};

type ToastState = { toast: Toast | null };

const INITIAL_STATE: ToastState = { toast: null };

const useToastStore = create<ToastState>(() => INITIAL_STATE);

/** Shows `toast` in place of the current one. */
function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

function dismissToast(): void {
  useToastStore.setState(INITIAL_STATE);
}

function useToast(): Toast | null {
  return useToastStore((state) => state.toast);
}

export { dismissToast, showToast, useToast };
