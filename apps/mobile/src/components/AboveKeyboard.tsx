import type { PropsWithChildren, ReactNode } from 'react';
import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

interface Props extends PropsWithChildren {
  /** The room that the content keeps for the home bar, which the keyboard may cover. */
  clearance: number;
}

export function AboveKeyboard({ clearance, children }: Props): ReactNode {
  const open = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android reports a closed keyboard as being as tall as its system bars, which leaves a gap.
      enabled={open || Platform.OS !== 'android'}
      keyboardVerticalOffset={-clearance}
      style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
