import { isPresent, POLL_INTERVAL_MS, POSITION_INTERVAL_MS, type MemberLocation } from '@pestwork/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { reportPosition } from '@/services/location/position-reporter';
import { callServer } from '@/store/server';
import { useIsInFront } from './use-location';
import { usePolling } from './use-polling';
import { usePreference } from './use-preferences';
import { useLocationSharing } from './use-session';
import { useAppDispatch } from './use-store';
import { useServerClock } from './use-sync';
import { useUser } from './use-user';

const AGE_CHECK_MS = 1000;
const AGE_STEP_SECONDS = 10;
/** By then two positions have failed to come. */
const CURRENT_MS = 3 * POSITION_INTERVAL_MS;

/**
 * Sends the user's position while the screen is in front, once they know who sees it. Leaving the screen takes
 * it back. Leaving the app does not, as a pilot often turns to the drone's own: the marker then shows its age.
 */
export function useSharedPosition(projectId: string, isPermitted: boolean) {
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  const [isExplained] = usePreference('locationExplained');
  const isShared = useLocationSharing().sharesLocation && isExplained && isPermitted;
  const lastSend = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (!isInFront || !isShared) return;
    // A position that is lost is not sent again: a newer one follows within seconds.
    return reportPosition((body) => {
      lastSend.current = dispatch(callServer('sendPosition', { projectId, body })).catch(() => null);
    });
  }, [dispatch, projectId, isInFront, isShared]);

  useFocusEffect(
    useCallback(() => {
      if (!isShared) return;
      return () => {
        lastSend.current
          ?.then(() => dispatch(callServer('withdrawPosition', { projectId })))
          .catch(() => null);
        lastSend.current = null;
      };
    }, [dispatch, projectId, isShared]),
  );
}

type AgedLocation = MemberLocation & { ageSeconds?: number };

const withAges = (locations: AgedLocation[], nowMs: number): AgedLocation[] =>
  locations
    .filter(({ updatedAt }) => isPresent(updatedAt, nowMs))
    .map((location) => {
      const ageMs = nowMs - Date.parse(location.updatedAt);
      const steps = Math.floor(ageMs / 1000 / AGE_STEP_SECONDS);
      return { ...location, ageSeconds: ageMs < CURRENT_MS ? undefined : steps * AGE_STEP_SECONDS };
    });

/** The others' positions, polled while the screen is in front. */
export function useTeamPositions(projectId: string) {
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  const userId = useUser()?.id;
  const serverNow = useServerClock();
  const [teammates, setTeammates] = useState<AgedLocation[]>([]);

  async function poll() {
    const { locations, serverTime } = await dispatch(callServer('listPositions', { projectId }));
    const others = locations.filter((location) => location.userId !== userId);
    if (others.length + teammates.length > 0) setTeammates(withAges(others, Date.parse(serverTime)));
  }
  usePolling(poll, POLL_INTERVAL_MS, isInFront, projectId);

  // Markers must also age while polls fail.
  function age() {
    const aged = withAges(teammates, serverNow());
    if (teammates.some(({ ageSeconds }, at) => !aged[at] || aged[at].ageSeconds !== ageSeconds))
      setTeammates(aged);
    return Promise.resolve();
  }
  usePolling(age, AGE_CHECK_MS, isInFront && teammates.length > 0);

  return teammates;
}
