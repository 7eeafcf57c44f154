import type { EndpointName } from '@pestwork/core';
import { useCallback } from 'react';
import type { ApiCall, ApiReply } from '@/services/api/api-client';
import type { Failure } from '@/services/failure';
import { callServer, serverApi } from '@/store/server';
import { useAttempt } from './use-attempt';
import { useAppDispatch } from './use-store';

/** Reads an endpoint on mount, after each write, and on `pollingInterval`. */
export function useServerQuery<Name extends EndpointName>(
  name: Name,
  call: ApiCall<Name>,
  options?: { skip?: boolean; pollingInterval?: number },
) {
  const { currentData, error, isFetching, refetch } = serverApi.useReadQuery({ name, call }, options);
  return {
    data: currentData as ApiReply<Name> | undefined,
    failure: (error as Failure | undefined) ?? null,
    isFetching,
    refresh: refetch,
  };
}

/** `send` never rejects: it gives `{ ok, value }` or `{ ok, failure }`. */
export function useServerCall<Name extends EndpointName>(name: Name) {
  const dispatch = useAppDispatch();
  const { attempt, ...state } = useAttempt();
  const send = useCallback(
    (call: ApiCall<Name>) => attempt(() => dispatch(callServer(name, call))),
    [attempt, dispatch, name],
  );
  return { send, ...state };
}
