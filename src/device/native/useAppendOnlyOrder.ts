import { type ReactElement, useState } from 'react';

/**
 * Orders keyed `elements` by their first appearance, so that a new one is always the last.
 *
 * On Android, react-native-maps 1.27 overwrites the feature at an index instead of inserting before it
 * (`MapView.safeAddFeature`), so a child added in the middle leaves a shape that cannot be removed.
 * Children must have no `zIndex` either, because React Native mounts them in that order.
 */
export function useAppendOnlyOrder(elements: ReactElement[]): ReactElement[] {
  const [previousKeys, setPreviousKeys] = useState(() => elements.map(({ key }) => key));
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const keys = [
    ...new Set([...previousKeys.filter((key) => elementsByKey.has(key)), ...elementsByKey.keys()]),
  ];
  const hasChanged =
    keys.length !== previousKeys.length || keys.some((key, index) => key !== previousKeys[index]);
  if (hasChanged) setPreviousKeys(keys);
  return keys.flatMap((key) => elementsByKey.get(key) ?? []);
}
