import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '@/theme';

/** The height that holds a header, a field, the outcome, the buttons and a keyboard. */
const ROOMY = 800;

/** The same without the keyboard. */
const ENOUGH = 600;

function onKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Whether an outcome fixed in the footer would leave the fields too little room. */
export function useSqueezed(): boolean {
  const { height, scale, cramped } = useTheme();
  const typing = useSyncExternalStore(onKeyboard, () => Keyboard.isVisible());
  return !cramped && height / scale < (typing ? ROOMY : ENOUGH);
}
