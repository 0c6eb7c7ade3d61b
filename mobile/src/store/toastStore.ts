import { create } from 'zustand';

import { getErrorMessage } from '../services/api/errors';

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 1;

/** Replaces the visible toast, if there is one. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(toastId: number): void {
  useToastStore.setState(({ toast }) => ({ toast: toast?.id === toastId ? null : toast }));
}
