import { endpoints, parseInput, Refusal, type Endpoint, type EndpointName } from '@pestwork/core';
import type { AnyCall } from '../api-client';
import { accountHandlers } from './accounts';
import { changeHandlers } from './changes';
import { correctionHandlers } from './corrections';
import { decisionHandlers } from './decisions';
import { historyHandlers } from './history';
import { importHandlers } from './import';
import { parcelHandlers } from './parcels';
import { projectHandlers } from './projects';
import { found, roleIn, type Handlers, type Records } from './records';
import { filedAs, reportHandlers } from './reports';
import { teamHandlers } from './team';

const handlers: Omit<Handlers, 'importParcels'> & typeof importHandlers = {
  checkHealth: ({ records }) => records.stamp(),
  ...accountHandlers,
  ...projectHandlers,
  ...parcelHandlers,
  ...changeHandlers,
  ...correctionHandlers,
  ...decisionHandlers,
  ...teamHandlers,
  ...historyHandlers,
  ...importHandlers,
  ...reportHandlers,
};

/** As on the wire: no object is shared between a client and the backend. */
export const asJson = <T>(value: T) =>
  value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T);

function projectOf({ projects }: Records, { projectId, parcelId, reportId }: AnyCall) {
  if (typeof projectId === 'string') return projects.get(projectId);
  return found(
    [...projects.values()].find(
      (project) =>
        [project.parcels, project.removed].some((parcels) => parcels.has(String(parcelId))) ||
        filedAs(project, reportId),
    ),
  );
}

function authorise(records: Records, { access }: Endpoint, token: string | null, call: AnyCall) {
  if (access === 'public') return { records };
  const user = records.userOf(records.tokens.get(token ?? '') ?? null);
  if (!user) {
    const accountDeleted = records.tokens.has(token ?? '');
    throw new Refusal('not_signed_in', accountDeleted ? { beside: { accountDeleted } } : {});
  }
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
  const form = endpoint.form && parseInput(endpoint.form, asJson(call.form ?? {}));
  const handle = handlers[name] as (scope: unknown, input: unknown) => unknown;
  const reply = handle(scope, { ...call, body, query, form });
  return endpoint.download ? reply : asJson(reply);
}
