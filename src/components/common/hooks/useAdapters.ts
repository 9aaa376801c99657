import { createContext } from 'react';

import type { DeviceAdapters } from '../../../device/deviceAdapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  return useRequiredContext(AdaptersContext);
}
