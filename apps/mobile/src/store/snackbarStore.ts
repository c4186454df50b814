import { createStore } from 'zustand';

interface SnackbarMessage {
  type: 'success' | 'error';
  text: string;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  showSnackbar: (message: SnackbarMessage) => void;
  hideSnackbar: () => void;
}

export type SnackbarStore = ReturnType<typeof createSnackbarStore>;

export function createSnackbarStore() {
  return createStore<SnackbarState>(set => ({
    message: null,
    showSnackbar: message => set({ message }),
    hideSnackbar: () => set({ message: null }),
  }));
}
