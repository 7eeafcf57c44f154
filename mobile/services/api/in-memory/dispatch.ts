import { endpoints, parseInput, Refusal, type Endpoint, type EndpointName } from '@pestwork/core';
import type { AnyCall } from '../api-client';
import { accountHandlers } from './accounts';
import { changeHandlers } from './changes';
import { historyHandlers } from './history';
import { parcelHandlers } from './parcels';
import { projectHandlers } from './projects';
import { found, roleIn, type Handlers, type Records } from './records';
import { teamHandlers } from './team';

const handlers: Handlers = {
  checkHealth: ({ records }) => records.stamp(),
  ...accountHandlers,
  ...projectHandlers,
  ...parcelHandlers,
  ...changeHandlers,
  ...teamHandlers,
  ...historyHandlers,
};

/** As on the wire: no object is shared between a client and the backend. */
export const asJson = <T>(value: T) =>
  value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T);

function projectOf({ projects }: Records, { projectId, parcelId }: AnyCall) {
  if (typeof projectId === 'string') return projects.get(projectId);
  return found([...projects.values()].find(({ parcels }) => parcels.has(String(parcelId))));
}

function authorise(records: Records, { access }: Endpoint, token: string | null, call: AnyCall) {
  if (access === 'public') return { records };
  const user = records.userOf(records.tokens.get(token ?? '') ?? null);
  if (!user) throw new Refusal('not_signed_in');
  if (access === 'signed_in') return { records, user, token };

  const project = projectOf(records, call);
  const membership = project?.members.get(user.id);
  if (!project || !membership) throw new Refusal('not_member');
  const role = roleIn(project, user.id);
  if (access === 'owner' && role !== 'owner') throw new Refusal('owner_only');
  membership.lastSeen = records.now();
  return { records, user, token, project, actor: { userId: user.id, role } };
}

export function dispatch(
  records: Records,
  name: EndpointName,
  call: AnyCall,
  token: string | null,
  conflict = false,
) {
  const endpoint: Endpoint = endpoints[name];
  const scope = { ...authorise(records, endpoint, token, call), conflict };
  const body = endpoint.body && parseInput(endpoint.body, asJson(call.body));
  const query = endpoint.query && parseInput(endpoint.query, call.query ?? {});
  const handle = handlers[name] as (scope: unknown, input: unknown) => unknown;
  return asJson(handle(scope, { ...call, body, query }));
}
