import { differsFrom, type Project } from '@pestwork/core';
import { useState } from 'react';
import type { Attempt } from '@/hooks/use-attempt';
import { useServerCall } from '@/hooks/use-server';
import type { ApiCall } from '@/services/api/api-client';
import { newId } from '@/services/new-id';

type Fields = ApiCall<'editProject'>['body'];

/** However often `make` is tried from one form, there is one project, with the fields typed last. */
export function useMakeProject() {
  const { send, failure } = useServerCall('editProject');
  const [requestId] = useState(newId);

  async function make<Reply extends { project: Project }>(
    fields: Fields,
    request: (requestId: string) => Promise<Attempt<Reply>>,
  ): Promise<Attempt<Reply>> {
    const made = await request(requestId);
    // An earlier try may have arrived although its answer did not.
    if (!made.ok || !differsFrom(made.value.project, fields)) return made;
    const edited = await send({ projectId: made.value.project.id, body: fields });
    return edited.ok ? made : edited;
  }

  return { make, failure };
}
