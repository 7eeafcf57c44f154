import { isPresent, POLL_INTERVAL_MS, type MemberLocation } from '@pestwork/core';
import { useEffect, useState } from 'react';
import { reportPosition } from '@/services/location/position-reporter';
import { readServerClock } from '@/store/link';
import { callServer } from '@/store/server';
import { useIsInFront } from './use-location';
import { usePolling } from './use-polling';
import { useAppDispatch, useAppSelector } from './use-store';

const EXPIRY_CHECK_MS = 1000;

/** Shares the user's position and gives the teammates', both only while the screen is in front. */
export function useTeamPositions(projectId: string, isPermitted: boolean) {
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  const userId = useAppSelector((state) => state.session.user?.id);
  const sharesLocation = useAppSelector((state) => state.session.user?.sharesLocation ?? false);
  const [teammates, setTeammates] = useState<MemberLocation[]>([]);

  useEffect(() => {
    if (!isInFront || !isPermitted || !sharesLocation) return;
    // A position that is lost is not sent again: a newer one follows within seconds.
    return reportPosition(
      (body) => void dispatch(callServer('sendPosition', { projectId, body })).catch(() => null),
    );
  }, [dispatch, projectId, isInFront, isPermitted, sharesLocation]);

  async function poll() {
    const { locations } = await dispatch(callServer('listPositions', { projectId }));
    const others = locations.filter((location) => location.userId !== userId);
    if (others.length + teammates.length > 0) setTeammates(others);
  }
  usePolling(poll, POLL_INTERVAL_MS, isInFront, projectId);

  // Markers must also age while polls fail.
  function dropExpired() {
    const serverNow = dispatch(readServerClock());
    const present = teammates.filter(({ updatedAt }) => isPresent(updatedAt, serverNow));
    if (present.length < teammates.length) setTeammates(present);
    return Promise.resolve();
  }
  usePolling(dropExpired, EXPIRY_CHECK_MS, isInFront && teammates.length > 0);

  return teammates;
}
