import { useNavigation } from '@react-navigation/native';

const DOUBLE_TAP_INTERVAL_MS = 400;

const lastTapTimesByScreen = new WeakMap<object, number>();

/**
 * Returns a function that wraps the handler of a button that removes its own row. The second half
 * of a double tap would land on the row that moves up, so the wrapped handlers of a screen drop it.
 */
export function useDoubleTapGuard(): (onPress: () => void) => () => void {
  const screen = useNavigation();
  return (onPress) => () => {
    const now = performance.now();
    if (now - (lastTapTimesByScreen.get(screen) ?? -Infinity) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimesByScreen.set(screen, now);
    onPress();
  };
}
