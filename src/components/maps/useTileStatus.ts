import { useEffect, useState } from 'react';

import { useAppSelector } from '../../store/store';
import { useAdapters } from '../common/hooks/useAdapters';
import { useIsScreenFocused } from '../common/hooks/useIsScreenFocused';

export const TILE_TIMEOUT_MS = 15_000;

type LoadStatus = 'loading' | 'loaded' | 'timedOut';

export interface TileStatus {
  /** `unavailable`: the build has no Maps key, the device is offline, or the screen is covered. */
  status: LoadStatus | 'unavailable';
  markLoaded: () => void;
  retry: () => void;
}

/** Decides whether the tile map is in use. It gets a new attempt each time the device comes online. */
export function useTileStatus(): TileStatus {
  const { TileMap } = useAdapters();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  // Android's map misses the removal of a shape while its screen is covered, so it is mounted anew afterwards.
  const isFocused = useIsScreenFocused();
  const isAvailable = TileMap !== null && isOnline && isFocused;
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  if (!isAvailable && loadStatus !== 'loading') setLoadStatus('loading');
  const status = isAvailable ? loadStatus : 'unavailable';

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setLoadStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { status, markLoaded: () => setLoadStatus('loaded'), retry: () => setLoadStatus('loading') };
}
