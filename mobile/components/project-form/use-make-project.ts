import type { Project } from '@pestwork/core';
import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/hooks/use-store';
import type { ApiCall } from '@/services/api/api-client';
import { newId } from '@/services/new-id';
import type { AppThunk } from '@/store/context';
import { callServer } from '@/store/server';

type Fields = ApiCall<'editProject'>['body'];
type Request = (requestId: string) => AppThunk<Promise<{ project: Project }>>;

/** However often `make` is tried from one form, there is one project, with the fields typed last. */
export function useMakeProject() {
  const dispatch = useAppDispatch();
  const { attempt, failure } = useAttempt();
  const [requestId] = useState(newId);

  const make = (fields: Fields, request: Request) =>
    attempt(async () => {
      const { project } = await dispatch(request(requestId));
      // An earlier try may have arrived although its answer did not.
      const isEarlier = Object.entries(fields).some(
        ([name, value]) => project[name as keyof Fields] !== value,
      );
      if (isEarlier) await dispatch(callServer('editProject', { projectId: project.id, body: fields }));
      return { project };
    });

  return { make, failure };
}
