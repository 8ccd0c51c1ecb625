import type { ToastShowParams } from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { onSignOut } from '@/stores/session';

let showing: ToastShowParams | undefined;

function show(params: ToastShowParams): void {
  showing = { ...params, onHide: () => (showing = undefined) };
  Toast.show(showing);
}

export const toast = {
  success(text: string): void {
    show({ type: 'success', text1: text, visibilityTime: 3000 });
  },
  /** With `retry`, it stays until it is answered. */
  error(text: string, retry?: () => void): void {
    show({ type: 'error', text1: text, visibilityTime: 6000, autoHide: !retry, props: { retry } });
  },
  hide(): void {
    Toast.hide();
  },
  /** Takes back an offer to retry, once a newer write has replaced that one. */
  withdrawRetry(): void {
    if (showing?.props?.retry) Toast.hide();
  },
  /** Moves the toast of a sheet that has closed to the screen below. */
  carryOver(): void {
    if (showing) Toast.show(showing);
  },
};

onSignOut(toast.withdrawRetry);
