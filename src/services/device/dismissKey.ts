import { BackHandler } from 'react-native';

/** Answers Android's Back, in place of the screen behind. Gives the way to stop. */
export function onDismissKey(dismiss: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => listener.remove();
}
