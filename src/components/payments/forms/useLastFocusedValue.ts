import { useState } from 'react';

import { useIsScreenFocused } from '../../common/hooks/useIsScreenFocused';

/** Follows `value` until the screen loses focus. A closing form would otherwise count its own saved entry twice. */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsScreenFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && lastValue !== value) setLastValue(value);
  return isFocused ? value : lastValue;
}
