import { create } from 'zustand';

const SUCCESS_MS = 4000;

interface Message {
  text: string;
  failed: boolean;
  retry?: () => void;
}

export const useToast = create<{ message?: Message }>(() => ({}));

export const toast = {
  success(text: string): void {
    const message = { text, failed: false };
    useToast.setState({ message });
    setTimeout(() => useToast.getState().message === message && toast.hide(), SUCCESS_MS);
  },
  /** Stays until it is closed or replaced. */
  error(text: string, retry?: () => void): void {
    useToast.setState({ message: { text, failed: true, retry } });
  },
  hide(): void {
    useToast.setState({ message: undefined });
  },
  /** Takes back a failure, once the operator has moved on from it. */
  withdrawRetry(): void {
    if (useToast.getState().message?.failed) toast.hide();
  },
};
