import { Accuracy, watchPositionAsync } from 'expo-location';
import { FIX_INTERVAL_MS, FIX_LIFE_MS, toFix, type WatchFixes } from './fix';

export const watchFixes: WatchFixes = async (onFix) => {
  let isFirst = true;
  const subscription = await watchPositionAsync(
    {
      accuracy: Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      // With any distance, both systems fall silent while the phone stands still.
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    ({ coords, timestamp }) => {
      const isRemembered = isFirst && Date.now() - timestamp > FIX_LIFE_MS;
      isFirst = false;
      if (!isRemembered) onFix(toFix(coords));
    },
  );
  return () => subscription.remove();
};
