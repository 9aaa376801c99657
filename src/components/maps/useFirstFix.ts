import { useState } from 'react';

import type { GpsFix } from '../../device/deviceAdapters';

/** Returns the first non-null `fix`. A map centred on each later one would move under the user's finger. */
export function useFirstFix(fix: GpsFix | null): GpsFix | null {
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  return firstFix;
}
