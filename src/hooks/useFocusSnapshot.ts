import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * The result of `computeValue`, recomputed only when the screen gains focus or one of `resetKeys`
 * changes. Lists keep their order in it, so that rows never move under the user's finger.
 */
export function useFocusSnapshot<Value>(
  computeValue: () => Value,
  resetKeys: readonly unknown[],
): Value {
  const [focusCount, setFocusCount] = useState(0);
  useFocusEffect(useCallback(() => setFocusCount((count) => count + 1), []));

  const keys = [focusCount, ...resetKeys];
  const [snapshot, setSnapshot] = useState(() => ({ keys, value: computeValue() }));
  if (!shallowEqual(snapshot.keys, keys)) setSnapshot({ keys, value: computeValue() });
  return snapshot.value;
}
