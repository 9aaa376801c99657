import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { MapAdapters } from '../mapAdapters';
import { GoogleMap } from './GoogleMap';

const mapsConfigSchema = z.object({ extra: z.object({ hasMapsKey: z.record(z.string(), z.boolean()) }) });

let lockCount = 0;

function keepScreenAwake(): () => void {
  // Each caller has its own tag, so that one's release does not end another's lock.
  const tag = `kothar-${(lockCount += 1)}`;
  const logFailure = (error: unknown): void => console.warn('Changing the keep-awake state failed', error);
  const activation = activateKeepAwakeAsync(tag).catch(logFailure);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
}

export function createMapAdapters(): MapAdapters {
  const { hasMapsKey } = mapsConfigSchema.parse(Constants.expoConfig).extra;
  // Mounting a Google map without a key crashes the app on Android.
  return { TileMap: hasMapsKey[Platform.OS] ? GoogleMap : null, keepScreenAwake };
}
