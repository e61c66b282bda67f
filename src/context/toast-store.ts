import { create } from "zustand";

type Toast = {
  message: string;
  /** Selects the icon. Defaults to "success". */
  tone?: "success" | "info" | "danger";
  action?: { label: string; onPress: () => void };
};

type ToastState = { toast: Toast | null };

const initialState: ToastState = { toast: null };

const useToastStore = create<ToastState>(() => initialState);

/** Shows `toast` in place of the current one. */
function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

function dismissToast(): void {
  useToastStore.setState(initialState);
}

function useToast(): Toast | null {
  return useToastStore((state) => state.toast);
}

export { dismissToast, showToast, useToast };
