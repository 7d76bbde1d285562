import { createStore, type StoreApi } from 'zustand';

import type english from '@i18n/locales/en.json';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  messageKey: keyof typeof english.toast;
}

interface ToastState {
  /** Kept until the screens have shown it, so that one raised during start-up is not missed. */
  lastToast: Toast | null;
  showToast(toast: Toast): void;
  clearToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    lastToast: null,
    showToast: (toast) => set({ lastToast: toast }),
    clearToast: () => set({ lastToast: null }),
  }));
}
